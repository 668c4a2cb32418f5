import type { ReactElement } from 'react';

import type { Coordinates } from '../../../domain/records/fields';
import { Refusal } from '../../../domain/refusal';
import { sayPlace } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Line } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAction } from '../../../shared/hooks/useAction';
import { usePorts } from '../../../shared/hooks/useRuntime';

const NO_FIX = {
  denied: 'Location is off for Goline. The defect saves without it.',
  unavailable: 'No position here. The defect saves without it.',
};

type Props = {
  place: Partial<Coordinates>;
  onChange(place: Partial<Coordinates>): void;
};

export function LocationField({ place, onChange }: Props): ReactElement {
  const { locate } = usePorts();
  const { run, busy, problem } = useAction();
  const shown = sayPlace(place);

  const add = (): void =>
    run(async () => {
      const found = await locate();
      if (typeof found === 'string') throw new Refusal(NO_FIX[found]);
      onChange(found);
    });

  return shown ? (
    <Line wrap spread>
      <Txt>{shown}</Txt>
      <LinkButton
        label="Remove location"
        onPress={() => onChange({ lat: undefined, lng: undefined })}
      />
    </Line>
  ) : (
    <>
      <BigButton
        look="plain"
        icon="map-marker-plus-outline"
        label="Add my location"
        busy={busy}
        onPress={add}
      />
      {!!problem && <Txt ink="soft">{problem}</Txt>}
    </>
  );
}
