import { useState } from 'react';

import { endShift } from '../../../data/commands/shifts';
import { smuDifference } from '../../../domain/assets/smu';
import { readSmu } from '../../../domain/input/numbers';
import type { Shift } from '../../../domain/records/shift';
import {
  elapsedOf,
  readFinishSmu,
  readShiftEnd,
  sayFinishRange,
} from '../../../domain/shift';
import { saySmu } from '../../../domain/wording';
import { useToast } from '../../../shared/components/feedback/Toast';
import type { FieldState } from '../../../shared/components/forms/TextBox';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useNow } from '../../../shared/hooks/useNow';
import { useDesk } from '../../../shared/hooks/useRuntime';
import { overHome, useRoutes } from '../../../shared/routes';

type EndShiftViewModel = Omit<Action, 'run'> & {
  smu: FieldState;
  /** Only where the clock cannot say how long the shift ran. */
  hours?: FieldState;
  range?: string;
  hoursRun?: string;
  submit(): void;
};

export function useEndShiftViewModel(
  shift: Shift,
  nextAssetId?: string,
): EndShiftViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const now = useNow();
  const { run, ...action } = useAction();
  const [smu, setSmu] = useState('');
  const [hours, setHours] = useState('');
  const [tried, setTried] = useState(false);

  const end = readShiftEnd(shift, now, hours);
  const finish =
    end.value === undefined ? undefined : readFinishSmu(shift, end.value, smu);
  const hoursRun =
    finish?.value === undefined
      ? undefined
      : saySmu(smuDifference(shift.startSmu, finish.value));

  // A reading with as many digits as the start is no longer half typed.
  const looksWhole =
    (readSmu(smu).value ?? -1) >= 10 ** Math.floor(Math.log10(shift.startSmu));

  return {
    ...action,
    smu: {
      value: smu,
      onChange: setSmu,
      problem: (tried || looksWhole) && finish?.problem,
    },
    hours:
      elapsedOf(shift, now) === null
        ? { value: hours, onChange: setHours, problem: tried && end.problem }
        : undefined,
    range:
      end.value === undefined ? undefined : sayFinishRange(shift, end.value),
    hoursRun,
    submit() {
      setTried(true);
      if (!hoursRun) return;
      run(async () => {
        await endShift(desk, shift.id, { smu, hours });
        toast(`Shift ended: ${hoursRun} run`);
        if (nextAssetId)
          routes.dispatch(overHome('Prestart', { assetId: nextAssetId }));
        else routes.popToTop();
      });
    },
  };
}
