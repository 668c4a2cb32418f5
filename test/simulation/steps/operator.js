import { isLateEdit } from '../../../src/data/commands/drafts';
import {
  beginPrestart,
  submitPrestart,
} from '../../../src/data/commands/prestarts';
import { correctShiftStart, endShift } from '../../../src/data/commands/shifts';
import { selectIsLocked } from '../../../src/data/selectors/assets';
import { selectOpenShift } from '../../../src/data/selectors/shifts';
import { drafts } from '../../../src/data/tables';
import { fillIn, owePhotos, reopen } from '../forms';
import { withdrawEarlierVersion } from '../withdrawing';

function noteOnShift({ ledger }, prestartId, fields) {
  const entry = ledger.get('shifts', { prestartId });
  if (entry && !entry.uncertain) Object.assign(entry.fields, fields);
}

export async function answerPrestart(scene, key) {
  const { world, handset, user, dice } = scene;
  const { ledger } = world;
  const answers = Object.entries({ tyres: 0.2, hoses: 0.3, brakes: 0.06 }).map(
    ([itemId, odds]) =>
      dice.chance(odds)
        ? { itemId, result: 'fail', comment: world.words() }
        : { itemId, result: 'pass' },
  );
  const failed = answers.filter(answer => answer.result === 'fail');
  const failedIds = failed.map(answer => answer.itemId);
  const startSmu = 5000 + dice.below(50);
  const typed = {
    answers: answers.map(({ itemId, ...answer }) => answer),
    smu: String(startSmu),
    lowSmuReason: 'Meter replaced',
  };
  const draft = await fillIn(scene, drafts.prestart, key, typed, failedIds);
  const { id: prestartId, assetId } = draft;
  const photosOf = itemId =>
    draft.photos.filter(photo => photo.itemId === itemId);

  await handset.save(
    desk => submitPrestart(desk, key),
    before => {
      withdrawEarlierVersion(world, before, draft);
      const whose = { assetId, userId: user.uid, startSmu };
      const late = isLateEdit(before, draft);
      if (draft.revising) {
        const was = ledger.get('prestarts', draft).fields.startSmu;
        if (was !== startSmu && !late)
          noteOnShift(world, prestartId, { startSmu });
      } else if (
        !failedIds.includes('brakes') &&
        !selectIsLocked(before, assetId)
      ) {
        ledger.owe('shifts', { ...whose, prestartId, status: 'open' });
      }
      for (const answer of failed) {
        const { itemId, comment } = answer;
        answer.photoIds = owePhotos(scene, prestartId, photosOf(itemId));
        const { text, critical } = draft.template.items.find(
          item => item.id === itemId,
        );
        const defect = {
          prestartId,
          sourceItemId: itemId,
          assetId,
          raisedBy: user.uid,
          description: `${text}: ${comment}`,
          severity: critical ? 'critical' : 'medium',
          photoIds: answer.photoIds,
        };
        // A defect that has gone stays as it went.
        if (ledger.get('defects', defect)?.standing !== 'owed')
          ledger.owe('defects', defect);
      }
      if (!late) ledger.owe('prestarts', { ...whose, id: prestartId, answers });
    },
  );
}

async function closeShift({ world, handset, phone, dice }) {
  const shift = selectOpenShift(phone.state());
  if (!shift) return;
  const finishSmu = shift.startSmu + dice.pick([0, 0.5, 1]);
  await handset.save(
    desk => endShift(desk, shift.id, { smu: String(finishSmu), hours: '8' }),
    () => noteOnShift(world, shift.prestartId, { status: 'closed', finishSmu }),
  );
}

async function correctStart({ world, handset, phone, dice }) {
  const shift = selectOpenShift(phone.state());
  if (!shift) return;
  const [startSmu, reason] = [5000 + dice.below(50), world.words()];
  await handset.save(
    desk =>
      correctShiftStart(desk, shift.id, { smu: String(startSmu), reason }),
    () =>
      noteOnShift(world, shift.prestartId, {
        startSmu,
        correctionReason: reason,
      }),
  );
}

async function doPrestart(scene) {
  const { world, handset, phone, dice } = scene;
  if (dice.chance(0.9)) await closeShift(scene);
  const assetId = dice.pick(world.assetIds);
  reopen(scene, drafts.prestart, assetId);
  await handset.wait(beginPrestart(phone.desk(), assetId));
  await answerPrestart(scene, assetId);
}

export const OPERATOR_STEPS = [
  [12, doPrestart],
  [3, closeShift],
  [3, correctStart],
];
