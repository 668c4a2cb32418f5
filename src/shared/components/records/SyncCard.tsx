import type { ReactElement } from 'react';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { GlassCard } from '../layout/Panel';
import { Line, Pile } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

/** The pending count and the last sync, for a gradient header. */
export function SyncCard({ leadsOn }: { leadsOn?: boolean }): ReactElement {
  const { headline, detail, icon } = useSyncSummary();
  return (
    <GlassCard>
      <Line gap="md">
        <Glyph name={icon} size={30} ink="onFill" />
        <Pile fill gap="xs">
          <Txt as="heading" ink="onFill">
            {headline}
          </Txt>
          <Txt as="small" ink="onFillSoft">
            {detail}
          </Txt>
        </Pile>
        {leadsOn && <Glyph name="chevron-right" ink="onFill" />}
      </Line>
    </GlassCard>
  );
}
