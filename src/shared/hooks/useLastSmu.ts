import { selectAsset, selectReadingsOf } from '../../data/selectors/assets';
import { lastSmuOf, type LastSmu } from '../../domain/assets/smu';
import { usePorts, useStored } from './useRuntime';

export function useLastSmu(assetId: string): LastSmu | undefined {
  const { clock } = usePorts();
  const asset = useStored(state => selectAsset(state, assetId));
  const readings = useStored(state => selectReadingsOf(state, assetId));
  return asset && lastSmuOf(asset, readings, clock.now());
}
