import { dismissDamage } from '../../../data/commands/preferences';
import { selectSession } from '../../../data/selectors/session';
import { INACTIVE } from '../../../data/session/signIn';
import { rowOf, rowsOf, tableOf } from '../../../data/store/rows';
import { ONLY } from '../../../data/store/table';
import { tables, type Notice } from '../../../data/tables';
import { sayCount } from '../../../domain/wording';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type Alert = {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
};

const DOCUMENT_NAMES: Record<string, [string, string?]> = {
  assets: ['machine'],
  templates: ['checklist'],
  jobs: ['job'],
  defects: ['defect'],
  timeEntries: ['time entry', 'time entries'],
};

export function useNoticesViewModel(): {
  alerts: Alert[];
  notices: readonly Notice[];
} {
  const desk = useDesk();
  const routes = useRoutes();
  const { run } = useAction();
  const active = useStored(state => selectSession(state)?.user.active ?? true);
  const expired = useStored(
    ({ status }) => status.link === 'signIn' && status.connected,
  );
  const damaged = useStored(state => state.status.damagedRows);
  const damageSeen = useStored(state => rowOf(state, tables.damageSeen, ONLY));
  const leftOut = [...useStored(state => tableOf(state, tables.unreadable))]
    .filter(([, ids]) => ids.length)
    .map(([name, ids]) =>
      sayCount(ids.length, ...(DOCUMENT_NAMES[name] ?? ['record'])),
    );
  const signIn = (): void => routes.navigate('SignInAgain');

  const alerts: (Alert | false)[] = [
    !active && {
      title: INACTIVE,
      message:
        'Unsent work stays on this phone, and goes once the account is active again.',
      action: { label: 'Use another account', onPress: signIn },
    },
    active &&
      expired && {
        title: 'Your sign-in has expired',
        message: 'Keep working. Enter your password to send what is waiting.',
        action: { label: 'Enter password', onPress: signIn },
      },
    damaged > 0 &&
      damaged !== damageSeen && {
        title: `${sayCount(damaged, 'saved item')} could not be read`,
        message:
          'Nothing has been overwritten, and the rest of your work is here. Please report this in Settings.',
        action: {
          label: 'Dismiss',
          onPress: () => run(() => dismissDamage(desk)),
        },
      },
    leftOut.length > 0 && {
      title: 'Some office records could not be read',
      message: `Left out: ${leftOut.join(', ')}. Ask the office to check.`,
    },
  ];
  return {
    alerts: alerts.filter(alert => alert !== false),
    notices: useStored(state => rowsOf(state, tables.notices)),
  };
}
