import type { ReactElement } from 'react';

import { selectAsset, selectIsLocked } from '../../../data/selectors/assets';
import { rowOf } from '../../../data/store/rows';
import { ONLY } from '../../../data/store/table';
import { tables } from '../../../data/tables';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Panel } from '../../../shared/components/layout/Panel';
import { Pile } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

/** For an operator with no shift open: a short cut to yesterday's machine. */
export function NextShift(): ReactElement {
  const routes = useRoutes();
  const usual = useStored(state => {
    const [assetId = ''] = rowOf(state, tables.recentAssets, ONLY) ?? [];
    return selectIsLocked(state, assetId)
      ? undefined
      : selectAsset(state, assetId);
  });
  return (
    <Panel title="Your shift">
      <Pile gap="xs">
        <Txt as="title">No shift open</Txt>
        <Txt ink="soft">Choose a machine and do its prestart to begin.</Txt>
      </Pile>
      {usual && (
        <NavRow
          icon="replay"
          tone="good"
          title={`${usual.fleetNo} again`}
          detail={usual.name}
          onPress={() => routes.navigate('Prestart', { assetId: usual.id })}
        />
      )}
    </Panel>
  );
}
