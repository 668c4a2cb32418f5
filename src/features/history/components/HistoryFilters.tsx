import { useState, type ReactElement } from 'react';

import { Chip, ChipRail } from '../../../shared/components/buttons/Chip';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { RadioRows } from '../../../shared/components/forms/RadioRows';
import {
  KIND_FILTERS,
  type HistoryViewModel,
  type Narrowing,
} from '../viewmodels/useHistoryViewModel';

type Props = Pick<HistoryViewModel, 'asset' | 'narrowing' | 'narrow'>;

export function HistoryFilters({
  asset,
  narrowing,
  narrow,
}: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const components = asset?.components ?? [];
  const component = components.find(each => each.id === narrowing.componentId);
  return (
    <>
      <ChipRail>
        {component && (
          <Chip
            chosen
            icon="close"
            label={component.name}
            onPress={() => narrow({ componentId: undefined })}
          />
        )}
        {(Object.keys(KIND_FILTERS) as Narrowing['filter'][]).map(filter => (
          <Chip
            key={filter}
            label={filter}
            chosen={filter === narrowing.filter}
            onPress={() => narrow({ filter })}
          />
        ))}
        {components.length > 0 && (
          <Chip
            icon="filter-variant"
            label="Component"
            onPress={() => setChoosing(true)}
          />
        )}
      </ChipRail>
      {choosing && (
        <Prompt
          title="Component"
          cancelLabel="Close"
          onCancel={() => setChoosing(false)}
        >
          <RadioRows
            label="Component"
            words={{
              '': 'Any component',
              ...Object.fromEntries(
                components.map(each => [each.id, each.name]),
              ),
            }}
            value={narrowing.componentId ?? ''}
            onChange={id => {
              setChoosing(false);
              narrow({ componentId: id || undefined });
            }}
          />
        </Prompt>
      )}
    </>
  );
}
