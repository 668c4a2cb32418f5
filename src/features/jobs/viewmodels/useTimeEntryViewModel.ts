import { useState } from 'react';

import { saveManualEntry } from '../../../data/commands/time';
import { nameOfJob, selectJob } from '../../../data/selectors/jobs';
import { records } from '../../../data/selectors/records';
import {
  minutesOf,
  spanOf,
  toMinute,
  type Span,
} from '../../../domain/jobs/timeLog';
import { HOUR } from '../../../domain/time';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useNow } from '../../../shared/hooks/useNow';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type TimeEntryViewModel = Omit<Action, 'run'> & {
  jobName: string;
  now: number;
  span: Span;
  minutes: number;
  change(part: Partial<Span>): void;
  submit(): void;
};

export function useTimeEntryViewModel(
  jobId: string,
  entryId?: string,
): TimeEntryViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const now = useNow();
  const { run, ...action } = useAction();
  const [id] = useState(() => entryId ?? desk.ports.newId());
  const [span, setSpan] = useState(() => {
    const entry = records.timeEntry.one(desk.getState(), id);
    return entry
      ? spanOf(entry)
      : { startAt: toMinute(Math.max(0, now - HOUR)), endAt: toMinute(now) };
  });

  return {
    ...action,
    jobName: useStored(state => nameOfJob(state, selectJob(state, jobId))),
    now,
    span,
    minutes: minutesOf(span),
    change: part => setSpan({ ...span, ...part }),
    submit: () =>
      run(async () => {
        await saveManualEntry(desk, {
          id,
          jobId,
          startAt: toMinute(span.startAt),
          endAt: toMinute(span.endAt),
        });
        toast('Time saved on this phone');
        routes.goBack();
      }),
  };
}
