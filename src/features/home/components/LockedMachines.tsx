import { useState, type ReactElement } from 'react';

import { selectFleetNo } from '../../../data/selectors/assets';
import { rowsOf } from '../../../data/store/rows';
import { tables } from '../../../data/tables';
import type { Lock } from '../../../domain/assets/lock';
import { clipText } from '../../../domain/input/text';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Panel } from '../../../shared/components/layout/Panel';
import { LOCKED } from '../../../shared/components/records/statuses';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

function LockRow({
  lock: { assetId, description },
}: {
  lock: Lock;
}): ReactElement {
  const routes = useRoutes();
  return (
    <NavRow
      icon={LOCKED.icon}
      tone="bad"
      title={useStored(state => selectFleetNo(state, assetId))}
      detail={clipText(description, 80)}
      onPress={() => routes.navigate('DoNotOperate', { assetId })}
    />
  );
}

export function LockedMachines(): ReactElement | null {
  const [shown, setShown] = useState(3);
  const all = useStored(state => rowsOf(state, tables.locks));
  const locks = [
    ...new Map(all.map(lock => [lock.assetId, lock])).values(),
  ].sort((a, b) => (b.createdAt ?? 0) - (a.createdAt ?? 0));
  return locks.length ? (
    <Panel title={LOCKED.label} aside={String(locks.length)}>
      {locks.slice(0, shown).map(lock => (
        <LockRow key={lock.assetId} lock={lock} />
      ))}
      {locks.length > shown && (
        <LinkButton
          label={`Show ${locks.length - shown} more`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Panel>
  ) : null;
}
