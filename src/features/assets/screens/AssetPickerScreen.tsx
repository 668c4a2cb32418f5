import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';

import type { Asset } from '../../../domain/records/asset';
import { sayCount } from '../../../domain/wording';
import { SquareButton } from '../../../shared/components/buttons/SquareButton';
import { Blank } from '../../../shared/components/feedback/Blank';
import { SearchBox } from '../../../shared/components/forms/SearchBox';
import { LongList } from '../../../shared/components/layout/LongList';
import { Page } from '../../../shared/components/layout/Page';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import type { PickerPurpose, ScreenProps } from '../../../shared/routes';
import { AssetCard } from '../components/AssetCard';
import { OpenShiftPrompt } from '../components/OpenShiftPrompt';
import { useAssetPickerViewModel } from '../viewmodels/useAssetPickerViewModel';

const PURPOSES: Record<PickerPurpose, string> = {
  prestart: 'Start shift',
  defect: 'Raise defect',
  history: 'Asset history',
};

export function AssetPickerScreen({
  route,
  navigation,
}: ScreenProps<'AssetPicker'>): ReactElement {
  const { purpose } = route.params;
  const {
    search,
    setSearch,
    assets,
    fleetSize,
    recentIds,
    choose,
    shiftInTheWay,
  } = useAssetPickerViewModel(purpose);
  const list = useRef<FlashListRef<Asset>>(null);
  const renderRow = useCallback(
    (asset: Asset) => (
      <AssetCard
        asset={asset}
        recent={recentIds.includes(asset.id)}
        onChoose={choose}
      />
    ),
    [recentIds, choose],
  );

  function onSearch(text: string): void {
    list.current?.scrollToTop();
    setSearch(text);
  }

  const nothing = fleetSize ? (
    <Blank
      icon="magnify"
      title="No machine matches"
      message="Try part of its fleet number or name, or scan its code."
    />
  ) : (
    <Blank icon="excavator" title="No assets – ask your administrator" />
  );

  return (
    <Page
      list
      ground="header"
      title="Choose a machine"
      subtitle={`${PURPOSES[purpose]} · ${sayCount(fleetSize, 'machine')}`}
      tools={
        <Line top>
          <Pile fill>
            <SearchBox
              label="Search machines"
              placeholder="Fleet number or name"
              value={search}
              onChange={onSearch}
            />
          </Pile>
          <SquareButton
            large
            onFill
            label="Scan or enter a code"
            icon="qrcode-scan"
            onPress={() => navigation.navigate('Scan', { purpose })}
          />
        </Line>
      }
    >
      <LongList
        ref={list}
        data={assets}

        renderRow={renderRow}
        bottom={!assets.length && nothing}
      />
      {shiftInTheWay && <OpenShiftPrompt {...shiftInTheWay} />}
    </Page>
  );
}
