import { useState } from 'react';

import {
  correctShiftStart,
  readCorrectionReason,
} from '../../../data/commands/shifts';
import { LIKELY_TYPO_HOURS, smuDifference } from '../../../domain/assets/smu';
import { readSmu } from '../../../domain/input/numbers';
import { saySmu } from '../../../domain/wording';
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
  /** The question that a large jump up is met with. */
  query?: string;
  submit(): void;
  cancel(): void;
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
  const [query, setQuery] = useState<string>();
  const { value, problem: smuProblem } = readSmu(smu);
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
    query,
    cancel: () => setQuery(undefined),
    submit() {
      setTried(true);
      if (!open || value === undefined || reasonProblem) return;
      const jump = smuDifference(open.shift.startSmu, value);
      if (jump > LIKELY_TYPO_HOURS && !query) {
        return setQuery(
          `${saySmu(value)} is ${saySmu(jump)} above what was entered before.`,
        );
      }
      setQuery(undefined);
      run(async () => {
        await correctShiftStart(desk, open.shift.id, { smu, reason });
        toast('Start SMU corrected');
        routes.goBack();
      });
    },
  };
}
