import type { ReactElement } from 'react';

import { selectFleetNo } from '../../../data/selectors/assets';
import { Blank, Waiting } from '../../../shared/components/feedback/Blank';
import { Page } from '../../../shared/components/layout/Page';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { KIND_LOOKS } from '../components/EntryCard';
import { RecordBody } from '../components/RecordBody';
import { useRecord } from '../viewmodels/useRecord';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { assetId, kind, id } = route.params;
  const { settled, found } = useRecord(assetId, kind, id);
  return (
    <Page
      list={found !== undefined}
      title={kind === 'prestart' ? 'Prestart' : KIND_LOOKS[kind].label}
      subtitle="Read-only"
      badge={useStored(state => selectFleetNo(state, assetId))}
    >
      {found && <RecordBody assetId={assetId} {...found} />}
      {!found && !settled && <Waiting label="Opening" />}
      {!found && settled && (
        <Blank
          icon="cloud-off-outline"
          title="This record is not on this phone"
          message="Open it again when you have signal."
        />
      )}
    </Page>
  );
}
