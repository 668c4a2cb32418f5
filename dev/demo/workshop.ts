/** Finished work: routine services, and repairs of reported faults. */
import { subHours } from 'date-fns';

import type { ServiceSheet } from '../../src/domain/records/serviceSheet';
import { asked } from './checklist';
import { COLLEAGUES, FITTERS } from './crew';
import { componentId } from './fleet';
import type { Machine } from './fleet';
import { raisedBy, sentBy } from './records';
import type { Records } from './records';
import { serviceLines, serviceTemplate } from './serviceChecklists';
import { EVERYDAY_REPAIRS, NOTABLE_REPAIRS, WITH_FULL_HISTORY } from './story';
import { chance, oneOf } from './variation';
import { timeOn } from './workingYear';
import type { Day } from './workingYear';

const SERVICE_INTERVAL = 250;

const SIGN_OFFS = [
  'DONE. RAN UP & TESTED OK',
  'COMPLETED, RETURNED TO GO LINE',
  'PARTS EX STORE. TESTED OK',
];

type Work = Pick<
  ServiceSheet,
  'answers' | 'notes' | 'templateId' | 'templateVersion'
> & { jobId: string; title: string; priority: number };

function finishedJob(
  machine: Machine,
  day: Day,
  now: number,
  { jobId, title, priority, ...sheet }: Work,
): Records {
  const fitter = oneOf(FITTERS, jobId);
  const completedAt = timeOn(now, day.daysAgo, 20.5 + chance(jobId, 'end'));
  const task = { id: `${jobId}-1`, jobId, title, templateId: sheet.templateId };
  return {
    jobs: [
      {
        id: jobId,
        assetId: machine.id,
        assignedTo: fitter.uid,
        type: title,
        priority,
        scheduledStart: subHours(completedAt, 3).getTime(),
        status: 'completed',
        percentComplete: 100,
        tasks: [{ ...task, status: 'done' }],
        completedAt,
        updatedAt: completedAt,
      },
    ],
    serviceSheets: [
      {
        ...sheet,
        id: `sheet-${task.id}`,
        jobId,
        taskId: task.id,
        taskTitle: title,
        assetId: machine.id,
        state: 'complete',
        smu: day.finishSmu,
        photoIds: [],
        completedAt,
        ...sentBy(fitter, completedAt),
      },
    ],
  };
}

const servicesDueBy = (hours: number): number =>
  Math.floor(hours / SERVICE_INTERVAL);

export const isServiceDay = ({ lifeHours, hoursRun }: Day): boolean =>
  servicesDueBy(lifeHours) > servicesDueBy(lifeHours - hoursRun);

export function pastService(machine: Machine, day: Day, now: number): Records {
  const hours = servicesDueBy(day.lifeHours) % 2 === 0 ? 500 : 250;
  const template = serviceTemplate(machine.type, `${hours}h`);
  const jobId = `service-${machine.id}-${day.daysAgo}`;
  const wearToday = WITH_FULL_HISTORY.includes(machine.id)
    ? 1
    : 0.3 + chance(machine.id, 'wear') / 2;
  const wear = wearToday * (1 - day.daysAgo / 365);

  return finishedJob(machine, day, now, {
    jobId,
    title: `${hours} HR SERVICE`,
    priority: 3,
    templateId: template.id,
    templateVersion: template.version,
    answers: serviceLines(machine.type, `${hours}h`).map(line => ({
      ...asked(line, jobId, wear),
      ...(line.item.type === 'passfail' && { checked: true }),
    })),
  });
}

/** The day's fault and its repair, if it had one. */
export function pastRepair(machine: Machine, day: Day, now: number): Records {
  const jobId = `repair-${machine.id}-${day.daysAgo}`;
  const unlucky = day.hoursRun > 0 && chance(jobId, 'fault') < 0.04;
  const repair =
    NOTABLE_REPAIRS[machine.id]?.[day.daysAgo] ??
    (unlucky && oneOf(EVERYDAY_REPAIRS, jobId, 'kind'));
  if (!repair) return {};

  return {
    ...finishedJob(machine, day, now, {
      jobId,
      title: repair.work,
      priority: repair.severity === 'high' ? 1 : 3,
      answers: [],
      notes: oneOf(SIGN_OFFS, jobId, 'note'),
    }),
    defects: [
      {
        id: `defect-${jobId}`,
        assetId: machine.id,
        jobId,
        componentId: componentId(machine.id, repair.component),
        description: repair.report,
        severity: repair.severity,
        status: 'closed',
        ...raisedBy(
          oneOf(Object.values(COLLEAGUES), machine.id, day.daysAgo),
          timeOn(now, day.daysAgo, 12 + 2 * chance(jobId, 'found')),
        ),
      },
    ],
  };
}
