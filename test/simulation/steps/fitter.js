import { setProgress } from '../../../src/data/commands/jobs';
import {
  beginSheet,
  completeSheet,
  sheetKey,
} from '../../../src/data/commands/sheets';
import {
  saveManualEntry,
  startTimer,
  stopTimer,
} from '../../../src/data/commands/time';
import { selectJob, selectJobs } from '../../../src/data/selectors/jobs';
import { drafts } from '../../../src/data/tables';
import { stopProblem } from '../../../src/domain/jobs/timeLog';
import { HOUR, MINUTE } from '../../../src/domain/time';
import { fillIn, owePhotos, reopen, sometimesReject } from '../forms';
import { idOfSaved, withdrawEarlierVersion } from '../withdrawing';

const anyJob = ({ phone, dice }) =>
  dice.pick(
    selectJobs(phone.state()).filter(job => job.status !== 'completed'),
  );

/** A fitter's progress stands if their phone showed the office's last change. */
function noteProgress(
  world,
  before,
  jobId,
  { status, percentComplete, holdNote },
) {
  const job = world.jobs.get(jobId);
  if (selectJob(before, jobId).type === job.type) {
    job.progress = { status, percentComplete, ...(holdNote && { holdNote }) };
  }
}

export async function answerSheet(scene, key, hasItems) {
  const { world, handset, user, dice } = scene;
  const [value, note, notes] = [
    dice.below(40) - 5,
    world.words(),
    world.words(),
  ];
  const answers = hasItems
    ? [{ checked: true }, { note }, { reading: String(value) }]
    : [];
  const draft = await fillIn(scene, drafts.sheet, key, { answers, notes });
  const { jobId, taskId } = draft;
  await handset.save(
    desk => completeSheet(desk, key),
    (before, changes) => {
      const id = idOfSaved(before, draft, 'sheet', changes);
      withdrawEarlierVersion(world, before, draft);
      world.ledger.owe('serviceSheets', {
        id,
        jobId,
        taskId,
        notes,
        userId: user.uid,
        answers: hasItems ? [{ checked: true }, { note }, { value }] : [],
        photoIds: owePhotos(scene, id, draft.photos),
      });
      if (!draft.revising && selectJob(before, jobId))
        world.jobs.get(jobId).done.add(taskId);
      const moved = changes.find(({ row }) => row?.record?.type === 'progress');
      if (moved) noteProgress(world, before, jobId, moved.row.record);
    },
  );
}

async function doSheet(scene) {
  const job = anyJob(scene);
  const task = job?.tasks.find(each => each.status === 'todo');
  if (!task) return;
  reopen(scene, drafts.sheet, sheetKey(job.id, task.id));
  const key = await scene.handset.wait(
    beginSheet(scene.phone.desk(), job.id, task.id),
  );
  await answerSheet(scene, key, Boolean(task.templateId));
}

function oweTimer({ world, user }, fields) {
  world.ledger.owe('timeEntries', {
    ...user.timer,
    userId: user.uid,
    source: 'timer',
    ...fields,
  });
  user.timer = undefined;
}

async function markProgress(scene) {
  const { world, handset, phone, user, dice } = scene;
  const job = anyJob(scene);
  if (!job) return;
  const progress = dice.pick([
    { status: 'in_progress', percentComplete: dice.below(100) },
    {
      status: 'on_hold',
      percentComplete: dice.below(100),
      holdNote: world.words(),
    },
    { status: 'completed', percentComplete: 100 },
  ]);
  await handset.save(
    desk => setProgress(desk, job.id, progress),
    before => {
      noteProgress(world, before, job.id, progress);
      const { timer } = user;
      if (
        progress.status === 'completed' &&
        timer?.jobId === job.id &&
        !stopProblem(timer, phone.now())
      )
        oweTimer(scene);
    },
  );
}

async function switchTimer(scene) {
  const { handset, phone, user, dice } = scene;
  const { timer } = user;
  const jobId = dice.chance(0.6) ? anyJob(scene)?.id : undefined;
  const stoppedAt =
    timer && stopProblem(timer, phone.now()) ? timer.startAt + HOUR : undefined;
  await handset.save(
    desk =>
      jobId ? startTimer(desk, jobId, stoppedAt) : stopTimer(desk, stoppedAt),
    (_, changes) => {
      if (timer) oweTimer(scene, stoppedAt && { minutes: 60 });
      user.timer = jobId && { ...changes.at(-1).row, jobId };
    },
  );
}

export async function enterTime(scene, { id, jobId }) {
  const { world, handset, phone, user, dice } = scene;
  const minutes = 1 + dice.below(90);
  const startAt = phone.now() - (2 + dice.below(200)) * HOUR;
  const entry = { id, jobId, startAt, endAt: startAt + minutes * MINUTE };
  await handset.save(
    desk => saveManualEntry(desk, entry),
    () =>
      world.ledger.owe('timeEntries', {
        ...entry,
        minutes,
        userId: user.uid,
        source: 'manual',
      }),
  );
}

async function logTime(scene) {
  const [job, id] = [anyJob(scene), scene.world.newId()];
  sometimesReject(scene, id);
  if (job) await enterTime(scene, { id, jobId: job.id });
}

export const FITTER_STEPS = [
  [7, doSheet],
  [6, markProgress],
  [5, switchTimer],
  [3, logTime],
];
