import { clipText } from '../../domain/input/text';
import { saySpan } from '../../domain/jobs/timeLog';
import { sayTally } from '../../domain/prestart/records';
import {
  JOB_STATUS_WORDS,
  sayAll,
  sayCount,
  sayMinutes,
  sayMoment,
  saySmu,
} from '../../domain/wording';
import { selectFleetNo } from '../selectors/assets';
import { nameOfJob, selectJob } from '../selectors/jobs';
import { selectRoles } from '../selectors/session';
import type { State } from '../store/state';
import type { LinkState } from '../store/status';
import { rolesAllow } from '../sync/recordKinds';
import { blockersOf, type Item, type Kind } from './outbox';

const NOUNS: Record<Kind, [one: string, many?: string]> = {
  photo: ['photo'],
  prestart: ['prestart'],
  defect: ['defect'],
  sheet: ['service sheet'],
  timeEntry: ['time entry', 'time entries'],
  issueReport: ['issue report'],
  shiftEdit: ['shift reading'],
  jobEdit: ['job update'],
};

const OWNERS = {
  prestart: 'a prestart',
  defect: 'a defect',
  sheet: 'a service sheet',
  issue: 'an issue report',
};

/** Such as "2 photos" and "1 prestart". */
export const countByKind = (items: readonly Item[]): string[] =>
  Object.entries(NOUNS).flatMap(([kind, nouns]) => {
    const count = items.filter(item => item.kind === kind).length;
    return count ? sayCount(count, ...nouns) : [];
  });

/** A queue item in words that a driver understands. */
export function describeQueued(
  state: State,
  { kind, record }: Item,
): { title: string; detail: string } {
  const on = (what: string, assetId: string): string =>
    `${what} on ${selectFleetNo(state, assetId)}`;
  switch (kind) {
    case 'photo':
      return {
        title: `Photo for ${OWNERS[record.ownerType]}`,
        detail: sayMoment(record.createdAt),
      };
    case 'prestart':
      return {
        title: on('Prestart', record.assetId),
        detail: sayAll(sayTally(record.answers), sayMoment(record.submittedAt)),
      };
    case 'defect':
      return {
        title: on('Defect', record.assetId),
        detail: clipText(record.description, 120),
      };
    case 'sheet':
      return {
        title: on('Service sheet', record.assetId),
        detail: record.taskTitle,
      };
    case 'issueReport':
      return { title: 'Issue report', detail: clipText(record.text, 120) };
    case 'shiftEdit':
      return record.type === 'close'
        ? {
            title: on('End of shift', record.assetId),
            detail: `Finish SMU ${saySmu(record.finishSmu)}`,
          }
        : {
            title: on('Corrected start', record.assetId),
            detail: `Start SMU ${saySmu(record.startSmu)}`,
          };
    case 'timeEntry':
      return {
        title: `Time: ${sayMinutes(record.minutes)}`,
        detail: sayAll(
          nameOfJob(state, selectJob(state, record.jobId)),
          saySpan(record),
        ),
      };
    case 'jobEdit': {
      const job = selectJob(state, record.jobId);
      return record.type === 'taskDone'
        ? {
            title: 'Task done',
            detail: sayAll(
              job?.tasks.find(task => task.id === record.taskId)?.title,
              nameOfJob(state, job),
            ),
          }
        : {
            title: `Job: ${JOB_STATUS_WORDS[record.status]}, ${record.percentComplete}%`,
            detail: nameOfJob(state, job),
          };
    }
  }
}

const WAITS: Record<LinkState, string> = {
  checking: 'signal',
  down: 'signal',
  signIn: 'you to sign in again',
  inactive: 'your account to be active',
  up: 'its turn',
};

/** Completes "Waiting for …". */
export function waitOf(state: State, item: Item): string {
  const { link } = state.status;
  const blockers = countByKind(blockersOf(state, item));
  if (blockers.length) return blockers.join(' and ');
  if (link !== 'up') return WAITS[link];
  if (!rolesAllow(selectRoles(state), item))
    return 'your role to be given back';
  return item.attempts ? 'its next try' : WAITS.up;
}
