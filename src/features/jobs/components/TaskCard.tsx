import type { ReactElement } from 'react';

import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Gauge } from '../../../shared/components/feedback/Gauge';
import { Pill } from '../../../shared/components/feedback/Pill';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { TASK_LOOKS } from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import {
  useTaskViewModel,
  type TaskProps,
} from '../viewmodels/useTaskViewModel';

export function TaskCard(props: TaskProps): ReactElement {
  const { stage, detail, gauge, open } = useTaskViewModel(props);
  const { title } = props.task;
  return (
    <StripCard tone={TASK_LOOKS[stage].tone} label={title}>
      <Line wrap spread>
        <Txt as="heading">{title}</Txt>
        <Pill {...TASK_LOOKS[stage]} />
      </Line>
      <Txt as="small" ink="soft">
        {detail}
      </Txt>
      {gauge && <Gauge label="Items answered" {...gauge} />}
      {open && (
        <BigButton
          look="plain"
          icon="clipboard-text-outline"
          label="Open service sheet"
          onPress={open}
        />
      )}
    </StripCard>
  );
}
