import { useEffect, useRef, useState } from 'react';

import {
  readLowSmuReason,
  startDoubt,
  submitPrestart,
  type StartDoubt,
} from '../../../data/commands/prestarts';
import { selectIsLocked } from '../../../data/selectors/assets';
import { selectOpenShift } from '../../../data/selectors/shifts';
import type { PrestartDraft } from '../../../domain/drafts';
import { readSmu } from '../../../domain/input/numbers';
import {
  concernsIn,
  gapIn,
  type Concern,
} from '../../../domain/prestart/draft';
import type { Coordinates } from '../../../domain/records/fields';
import { valueOrRefuse } from '../../../domain/refusal';
import type { Checklist } from '../../../shared/components/checklist/useChecklist';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import type { DraftHandle } from '../../../shared/hooks/useDraft';
import { useDesk } from '../../../shared/hooks/useRuntime';
import { overHome, useRoutes } from '../../../shared/routes';

/** How long Submit waits to hear of a new lock before going by the phone's. */
const LOCK_CHECK_MS = 1500;

export type Question = StartDoubt | Concern;

type SubmitViewModel = Omit<Action, 'run'> & {
  /** Whether Submit has been tapped, so that gaps are pointed out. */
  tried: boolean;
  question?: Question;
  submit(): void;
  confirm(): void;
  cancel(): void;
};

export function useSubmitViewModel(
  handle: DraftHandle<PrestartDraft>,
  checklist: Checklist,
): SubmitViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const { run, ...action } = useAction();
  const [tried, setTried] = useState(false);
  const [questions, setQuestions] = useState<Question[]>([]);

  // Whatever fix has come in by Submit is used; none is waited for.
  const place = useRef<Coordinates>(undefined);
  useEffect(() => {
    void desk.ports.locate().then(found => {
      if (typeof found === 'object') place.current = found;
    });
  }, [desk]);

  async function askOrSave(
    { id, assetId, revising }: PrestartDraft,
    left: Question[],
  ): Promise<void> {
    setQuestions(left);
    if (left.length) return;
    await desk
      .remote(LOCK_CHECK_MS, () => desk.sync.refresh(['locks']))
      .catch(() => undefined);
    const { late } = await submitPrestart(
      desk,
      handle.key,
      revising ? undefined : place.current,
    );

    const state = desk.getState();
    if (selectOpenShift(state)?.prestartId === id && !revising) {
      toast('Prestart saved. Shift started.');
      routes.dispatch(overHome('ActiveShift', undefined));
    } else if (selectIsLocked(state, assetId)) {
      routes.dispatch(
        overHome('DoNotOperate', {
          assetId,
          prestartId: revising ? undefined : id,
        }),
      );
    } else {
      toast(
        late
          ? 'The prestart had already gone. Only new fails were sent, as defects.'
          : 'Prestart saved on this phone',
      );
      routes.goBack();
    }
  }

  return {
    ...action,
    tried,
    question: questions[0],
    submit: () =>
      run(async () => {
        const draft = handle.current();
        const now = desk.ports.clock.now();
        if (!draft) return;
        setTried(true);
        const { value: smu } = readSmu(draft.smu);
        if (
          smu === undefined ||
          draft.answers.some((_, index) => gapIn(draft, index))
        ) {
          return checklist.showNext();
        }
        const doubt = startDoubt(desk.getState(), draft, smu, now);
        await askOrSave(draft, [
          ...(doubt ? [doubt] : []),
          ...concernsIn(draft),
        ]);
      }),
    confirm: () =>
      run(async () => {
        const draft = handle.current();
        if (!draft) return;
        if (questions[0]?.about === 'low')
          valueOrRefuse(readLowSmuReason(draft.lowSmuReason));
        await askOrSave(draft, questions.slice(1));
      }),
    cancel: () => run(async () => setQuestions([])),
  };
}
