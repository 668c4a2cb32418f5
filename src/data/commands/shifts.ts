import { readSmu } from '../../domain/input/numbers';
import { readText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { Shift, ShiftEdit } from '../../domain/records/shift';
import { Refusal, valueOrRefuse, type Checked } from '../../domain/refusal';
import { readFinishSmu, readShiftEnd } from '../../domain/shift';
import { enqueue } from '../queue/outbox';
import { selectOpenShift, withOpenShift } from '../selectors/shifts';
import type { Workspace } from '../workspace';

type Heading = Pick<ShiftEdit, 'id' | 'shiftId' | 'assetId'>;

const editShift = (
  workspace: Workspace,
  shiftId: string,
  editOf: (shift: Shift, heading: Heading) => ShiftEdit,
): Promise<void> =>
  workspace.save(state => {
    const shift = selectOpenShift(state);
    if (shift?.id !== shiftId)
      throw new Refusal('This shift has already ended.');
    return withOpenShift(
      state,
      enqueue(state, [
        {
          kind: 'shiftEdit',
          record: editOf(shift, {
            id: workspace.ports.newId(),
            shiftId,
            assetId: shift.assetId,
          }),
          after: [shift.prestartId],
          partOf: shift.prestartId,
        },
      ]),
    );
  });

/** `typed.hours` is read only where the clock cannot be believed. */
export const endShift = (
  workspace: Workspace,
  shiftId: string,
  typed: { smu: string; hours: string },
): Promise<void> =>
  editShift(workspace, shiftId, (shift, heading) => {
    const endAt = valueOrRefuse(
      readShiftEnd(shift, workspace.ports.clock.now(), typed.hours),
    );
    const finishSmu = valueOrRefuse(readFinishSmu(shift, endAt, typed.smu));
    return { ...heading, type: 'close', endAt, finishSmu };
  });

export const readCorrectionReason = (typed: string): Checked<string> =>
  readText(typed, LIMITS.note, 'Say why it is being corrected.');

export const correctShiftStart = (
  workspace: Workspace,
  shiftId: string,
  typed: { smu: string; reason: string },
): Promise<void> =>
  editShift(workspace, shiftId, (_, heading) => ({
    ...heading,
    type: 'correct',
    startSmu: valueOrRefuse(readSmu(typed.smu)),
    reason: valueOrRefuse(readCorrectionReason(typed.reason)),
  }));
