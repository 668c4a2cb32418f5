import {
  beginDefect,
  isStranded,
  raiseAgain,
  raiseDefect,
} from '../../../src/data/commands/defects';
import { discardDraft } from '../../../src/data/commands/drafts';
import {
  beginIssueReport,
  sendIssueReport,
} from '../../../src/data/commands/issueReports';
import {
  beginRevision,
  deleteUnsent,
  retryItem,
} from '../../../src/data/commands/unsent';
import { selectQueue } from '../../../src/data/queue/outbox';
import { canDelete, canEdit } from '../../../src/data/queue/withdrawal';
import { selectDrafts } from '../../../src/data/selectors/drafts';
import { ONLY } from '../../../src/data/store/table';
import { drafts, tables } from '../../../src/data/tables';
import { fillIn, owePhotos, reopen } from '../forms';
import {
  idOfSaved,
  unsentParts,
  withdraw,
  withdrawEarlierVersion,
} from '../withdrawing';
import { answerSheet, enterTime } from './fitter';
import { answerPrestart } from './operator';

async function describeDefect(scene, key) {
  const { world, handset, user, dice } = scene;
  const typed = {
    description: world.words(),
    severity: dice.chance(0.15) ? 'critical' : 'high',
  };
  const draft = await fillIn(scene, drafts.defect, key, typed);
  await handset.save(
    desk => raiseDefect(desk, key),
    (before, changes) => {
      const id = idOfSaved(before, draft, 'defect', changes);
      withdrawEarlierVersion(world, before, draft);
      world.ledger.owe('defects', {
        ...typed,
        id,
        assetId: draft.assetId,
        raisedBy: user.uid,
        photoIds: owePhotos(scene, id, draft.photos),
      });
    },
  );
}

async function reportDefect(scene) {
  const { world, handset, phone, dice } = scene;
  const key = await handset.wait(
    beginDefect(phone.desk(), { assetId: dice.pick(world.assetIds) }),
  );
  reopen(scene, drafts.defect, key);
  await describeDefect(scene, key);
}

async function reportIssue(scene) {
  const { world, handset, phone, user } = scene;
  reopen(scene, drafts.issue, ONLY);
  await handset.wait(beginIssueReport(phone.desk()));
  const text = world.words();
  const { id, photos } = await fillIn(scene, drafts.issue, ONLY, { text });
  await handset.save(
    desk => sendIssueReport(desk, 'Diagnostics'),
    () => {
      const [photoId] = owePhotos(scene, id, photos.slice(0, 1));
      world.ledger.owe('issueReports', { id, text, photoId, userId: user.uid });
    },
  );
}

async function editUnsent(scene) {
  const { handset, phone, dice } = scene;
  const item = dice.pick(phone.queue().filter(canEdit));
  if (!item) return;
  const { kind, record } = item;
  const key = await handset.wait(beginRevision(phone.desk(), record.id));
  if (kind === 'prestart') await answerPrestart(scene, key);
  if (kind === 'defect') await describeDefect(scene, key);
  if (kind === 'sheet')
    await answerSheet(scene, key, Boolean(record.templateId));
  if (kind === 'timeEntry') await enterTime(scene, record);
}

async function removeUnsent({ world, handset, phone, dice }) {
  const item = dice.pick(phone.queue().filter(canDelete));
  if (!item) return;
  await handset.save(
    desk => deleteUnsent(desk, item.record.id),
    before => {
      if (item.kind === 'sheet')
        world.jobs.get(item.record.jobId).uncertain = true;
      // The user is told that none of these will reach the office.
      for (const each of [item, ...unsentParts(before, item.record.id)]) {
        withdraw(world, before, { ...each, mayHaveLanded: false });
      }
    },
  );
}

async function retryFailed({ world, handset, phone, dice }) {
  const item = dice.pick(
    phone.queue().filter(each => each.syncState === 'failed'),
  );
  if (!item) return;
  if (dice.chance(0.5)) world.rejecting.delete(item.record.id);
  await handset.wait(retryItem(phone.desk(), item.record.id));
  phone.desk().sync.tryNow();
}

async function raiseStranded({ world, handset, phone, user }) {
  const lock = phone
    .rows(tables.locks)
    .find(each => isStranded(phone.state(), each));
  if (!lock) return;
  const id = world.nextId();
  await handset.save(
    desk => raiseAgain(desk, lock),
    () => {
      const { assetId, description } = lock;
      world.ledger.owe('defects', {
        id,
        assetId,
        description,
        severity: 'critical',
        raisedBy: user.uid,
      });
      handset.locks.delete(lock.id);
    },
  );
}

async function dropDraft(scene) {
  const { handset, phone, dice } = scene;
  const kept = dice.pick(selectDrafts(phone.state()));
  if (!kept) return;
  reopen(scene, drafts[kept.kind], kept.key);
  await handset.wait(discardDraft(phone.desk(), drafts[kept.kind], kept.key));
}

function syncNow({ phone }) {
  phone.desk().sync.tryNow();
}

const signOut = ({ world, handset, phone, user }) =>
  handset.save(phone.runtime.signOut, before => {
    selectQueue(before).forEach(item => withdraw(world, before, item));
    Object.assign(user, { hasLeft: true, timer: undefined, drafts: new Map() });
  });

export const CREW_STEPS = [
  [7, reportDefect],
  [2, reportIssue],
  [7, editUnsent],
  [3, removeUnsent],
  [3, retryFailed],
  [4, raiseStranded],
  [1, dropDraft],
  [2, syncNow],
  [1, signOut],
];
