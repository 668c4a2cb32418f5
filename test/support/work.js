/** What crews do on a headless phone, through the app's own commands. */
import { beginDefect, raiseDefect } from '../../src/data/commands/defects';
import {
  beginIssueReport,
  sendIssueReport,
} from '../../src/data/commands/issueReports';
import { addPhoto } from '../../src/data/commands/photos';
import {
  beginPrestart,
  submitPrestart,
} from '../../src/data/commands/prestarts';
import { beginSheet, completeSheet } from '../../src/data/commands/sheets';
import { correctShiftStart, endShift } from '../../src/data/commands/shifts';
import { saveManualEntry } from '../../src/data/commands/time';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { rowOf } from '../../src/data/store/rows';
import { ONLY } from '../../src/data/store/table';
import { drafts } from '../../src/data/tables';
import { HOUR } from '../../src/domain/time';

/** `photos` lists each photo's bytes. Resolves with the record's id. */
export async function fillDraft(
  phone,
  table,
  key,
  { photos = [], ...typed },
  itemId,
) {
  await phone.desk().amend(table, key, draft => ({ ...draft, ...typed }));
  for (const bytes of photos) {
    await addPhoto(phone.desk(), table, key, phone.files.cache(bytes), itemId);
  }
  return rowOf(phone.state(), table, key).id;
}

/** `fails` is the id of the one item that fails, which takes the photos. */
export async function doPrestart(
  phone,
  { assetId = 'dt12', fails, ...typed } = {},
) {
  await beginPrestart(phone.desk(), assetId);
  const { items } = rowOf(phone.state(), drafts.prestart, assetId).template;
  const answers = items.map(item =>
    item.id === fails
      ? { result: 'fail', comment: 'Leaking' }
      : { result: 'pass' },
  );
  const id = await fillDraft(
    phone,
    drafts.prestart,
    assetId,
    { answers, smu: '5000', ...typed },
    fails,
  );
  await submitPrestart(phone.desk(), assetId);
  return id;
}

export const correctStart = (phone, smu, reason = 'Misread the meter') =>
  correctShiftStart(phone.desk(), selectOpenShift(phone.state()).id, {
    smu,
    reason,
  });

export const closeShift = (phone, smu, hours = '') =>
  endShift(phone.desk(), selectOpenShift(phone.state()).id, { smu, hours });

export async function reportDefect(phone, { assetId = 'dt12', ...typed } = {}) {
  const key = await beginDefect(phone.desk(), { assetId });
  const id = await fillDraft(phone, drafts.defect, key, {
    description: 'Hoist hose is weeping',
    severity: 'medium',
    ...typed,
  });
  await raiseDefect(phone.desk(), key);
  return id;
}

export async function doSheet(phone, jobId, taskId, typed) {
  const key = await beginSheet(phone.desk(), jobId, taskId);
  const items = rowOf(phone.state(), drafts.sheet, key).template?.items ?? [];
  const answers = items.map(item =>
    item.type === 'value' ? { reading: '12.5' } : { checked: true },
  );
  const id = await fillDraft(phone, drafts.sheet, key, {
    answers,
    notes: 'All done',
    ...typed,
  });
  await completeSheet(phone.desk(), key);
  return id;
}

/** Half an hour, which began `hoursAgo`. */
export async function logTime(phone, jobId, hoursAgo = 1) {
  const id = phone.runtime.ports.newId();
  const startAt = phone.now() - hoursAgo * HOUR;
  await saveManualEntry(phone.desk(), {
    id,
    jobId,
    startAt,
    endAt: startAt + HOUR / 2,
  });
  return id;
}

export async function reportIssue(phone, typed) {
  await beginIssueReport(phone.desk());
  const id = await fillDraft(phone, drafts.issue, ONLY, {
    text: 'The torch stays on',
    ...typed,
  });
  await sendIssueReport(phone.desk(), 'Pending: 0');
  return id;
}
