import {
  shiftSchema,
  type Shift,
  type ShiftEdit,
} from '../../domain/records/shift';
import { shiftChanges } from '../../domain/shift';
import { saySmu } from '../../domain/wording';
import { SERVER_TIME, type Office } from '../../ports/office';
import { RemoteError } from '../../ports/remoteError';
import { selectFleetNo } from '../selectors/assets';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { put, type Change } from '../store/table';
import { tables, type Notice } from '../tables';

function noticeOf(state: State, shift: Shift, edit: ShiftEdit): Notice {
  const fleetNo = selectFleetNo(state, shift.assetId);
  const ours =
    edit.type === 'close'
      ? `This phone’s finish SMU was ${saySmu(edit.finishSmu)}.`
      : `This phone corrected the start to ${saySmu(edit.startSmu)}: ${edit.reason}`;
  const theirs =
    shift.finishSmu === undefined
      ? `${fleetNo}: the start SMU of ${saySmu(shift.startSmu)} stands.`
      : `${fleetNo}: the first finish SMU, ${saySmu(shift.finishSmu)}, stands.`;
  return {
    id: edit.id,
    title: `Shift was ${shift.status === 'closed' ? 'ended' : 'corrected'} on another phone`,
    lines: [theirs, ours],
  };
}

/** Resolves with what to save once the edit has left the queue. */
export async function sendShiftEdit(
  office: Office,
  edit: ShiftEdit,
): Promise<(state: State) => Change[]> {
  let outcome: Shift | undefined;
  await office.edit('shifts', edit.shiftId, doc => {
    outcome = shiftSchema.safeParse(doc).data;
    const changes = outcome && shiftChanges(outcome, edit);
    if (!outcome || !changes) return null;
    outcome = { ...outcome, ...changes, lastEdit: { id: edit.id, at: 0 } };
    return {
      ...changes,
      lastEdit: { id: edit.id, at: SERVER_TIME },
      syncedAt: SERVER_TIME,
    };
  });

  const shift = outcome;
  if (!shift) {
    throw new RemoteError(
      'rejected',
      'The office has no record of this shift.',
    );
  }
  const stands =
    shift.lastEdit?.id === edit.id ||
    (edit.type === 'correct' && shift.startSmu === edit.startSmu);
  return state => [
    // A download may have brought its end while the reply travelled.
    ...(rowOf(state, tables.shifts, shift.id)?.status === 'closed'
      ? []
      : [put(tables.shifts, shift.id, shift)]),
    ...(stands
      ? []
      : [put(tables.notices, edit.id, noticeOf(state, shift, edit))]),
  ];
}
