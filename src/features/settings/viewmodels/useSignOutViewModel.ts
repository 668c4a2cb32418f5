import { shallowEqual } from 'react-redux';

import { selectTimer } from '../../../data/commands/time';
import { countByKind } from '../../../data/queue/describe';
import { selectQueue } from '../../../data/queue/outbox';
import {
  holdsWork,
  nameOfDraft,
  selectDrafts,
} from '../../../data/selectors/drafts';
import { selectOpenShift } from '../../../data/selectors/shifts';
import { selectIsOnline } from '../../../data/selectors/sync';
import type { State } from '../../../data/store/state';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useRuntime, useStored } from '../../../shared/hooks/useRuntime';

type SignOutViewModel = Omit<Action, 'run'> & {
  /** What only this phone has, and signing out would discard. */
  losses: string[];
  cautions: string[];
  signOut(): void;
};

const selectLosses = (state: State): string[] => [
  ...countByKind(selectQueue(state)),
  ...selectDrafts(state)
    .filter(holdsWork)
    .map(draft => `Draft: ${nameOfDraft(state, draft)}`),
  ...(selectTimer(state) ? ['The running timer'] : []),
];

export function useSignOutViewModel(): SignOutViewModel {
  const runtime = useRuntime();
  const { run, ...action } = useAction();
  const online = useStored(selectIsOnline);
  const shift = useStored(selectOpenShift);
  return {
    ...action,
    losses: useStored(selectLosses, shallowEqual),
    cautions: [
      ...(shift ? ['Your shift has not been ended.'] : []),
      ...(online ? [] : ['You need signal to sign in again.']),
    ],
    signOut: () => run(runtime.signOut),
  };
}
