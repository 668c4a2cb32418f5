import type { ReactElement } from 'react';

import { outOfRange, sayRange } from '../../../domain/checklist';
import { readMeasurement } from '../../../domain/input/numbers';
import type { TemplateItem } from '../../../domain/records/template';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

type Props = { item: TemplateItem; reading: string };

/** An item's limits, flagged when the reading is outside them. */
export function RangeLine({ item, reading }: Props): ReactElement | null {
  const range = sayRange(item);
  const outside = outOfRange(readMeasurement(reading, item.unit).value, item);
  return range ? (
    <Line gap="xs">
      <Glyph
        name={outside ? 'alert' : 'ruler'}
        size={18}
        ink={outside ? 'bad' : 'soft'}
      />
      <Txt as={outside ? 'tag' : 'small'} ink={outside ? 'bad' : 'soft'}>
        {outside ? `${outside}. ${range}` : range}
      </Txt>
    </Line>
  ) : null;
}
