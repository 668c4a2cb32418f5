import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRail } from '../../../shared/components/buttons/Chip';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { RadioRows } from '../../../shared/components/forms/RadioRows';
import { Line } from '../../../shared/components/layout/Stacks';
import { space } from '../../../shared/theme';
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
    <View style={styles.filters}>
      <ChipRail>
        {(Object.keys(KIND_FILTERS) as Narrowing['filter'][]).map(filter => (
          <Chip
            key={filter}
            label={filter}
            chosen={filter === narrowing.filter}
            onPress={() => narrow({ filter })}
          />
        ))}
      </ChipRail>
      {components.length > 0 && (
        <Line wrap spread>
          <LinkButton
            icon="filter-variant"
            label={component?.name ?? 'Any component'}
            onPress={() => setChoosing(true)}
          />
          {component && (
            <LinkButton
              icon="close"
              label="Clear"
              onPress={() => narrow({ componentId: undefined })}
            />
          )}
        </Line>
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({ filters: { marginBottom: -space.lg } });
