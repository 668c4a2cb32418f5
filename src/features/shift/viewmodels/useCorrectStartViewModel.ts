import { useState } from 'react';

import {
  correctShiftStart,
  readCorrectionReason,
} from '../../../data/commands/shifts';
import { readSmu } from '../../../domain/input/numbers';
import { useToast } from '../../../shared/components/feedback/Toast';
import type { FieldState } from '../../../shared/components/forms/TextBox';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useDesk } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { useOpenShift, type OpenShift } from './useOpenShift';

type CorrectStartViewModel = Omit<Action, 'run'> & {
  open?: OpenShift;
  smu: FieldState;
  reason: FieldState;
  submit(): void;
};

export function useCorrectStartViewModel(): CorrectStartViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const open = useOpenShift();
  const { run, ...action } = useAction();
  const [smu, setSmu] = useState('');
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const smuProblem = readSmu(smu).problem;
  const reasonProblem = readCorrectionReason(reason).problem;

  return {
    ...action,
    open,
    smu: { value: smu, onChange: setSmu, problem: tried && smuProblem },
    reason: {
      value: reason,
      onChange: setReason,
      problem: tried && reasonProblem,
    },
    submit() {
      setTried(true);
      if (!open || smuProblem || reasonProblem) return;
      run(async () => {
        await correctShiftStart(desk, open.shift.id, { smu, reason });
        toast('Start SMU corrected');
        routes.goBack();
      });
    },
  };
}
