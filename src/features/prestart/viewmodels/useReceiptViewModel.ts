import { selectAsset } from '../../../data/selectors/assets';
import { records } from '../../../data/selectors/records';
import type { Asset } from '../../../domain/records/asset';
import type { Prestart } from '../../../domain/records/prestart';
import { useStored } from '../../../shared/hooks/useRuntime';

type ReceiptViewModel = {
  prestart?: Prestart;
  asset?: Asset;
  /** Each record that the prestart made. */
  parts: { id: string; name: string }[];
};

export function useReceiptViewModel(prestartId: string): ReceiptViewModel {
  const prestart = useStored(state => records.prestart.one(state, prestartId));
  const defects = useStored(records.defect.all).filter(
    defect => defect.prestartId === prestartId,
  );
  const photoIds = prestart?.answers.flatMap(answer => answer.photoIds) ?? [];
  return {
    prestart,
    asset: useStored(state => prestart && selectAsset(state, prestart.assetId)),
    parts: [
      { id: prestartId, name: 'Prestart' },
      ...defects.map(({ id, description }) => ({
        id,
        name: `Defect: ${description}`,
      })),
      ...photoIds.map((id, index) => ({ id, name: `Photo ${index + 1}` })),
    ],
  };
}
