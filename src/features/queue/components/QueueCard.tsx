import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { describeQueued, waitOf } from '../../../data/queue/describe';
import type { Item } from '../../../data/queue/outbox';
import { canDelete, canEdit } from '../../../data/queue/withdrawal';
import { selectSyncState } from '../../../data/selectors/sync';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Pill } from '../../../shared/components/feedback/Pill';
import { FieldProblem } from '../../../shared/components/forms/Labelled';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { SYNC_LOOKS } from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ItemActions } from '../viewmodels/useQueueViewModel';

type Props = { item: Item; actions: ItemActions };

export function QueueCard({ item, actions }: Props): ReactElement {
  const { title, detail, syncState, wait } = useStored(
    state => ({
      ...describeQueued(state, item),
      syncState: selectSyncState(state, item.record.id),
      wait: waitOf(state, item),
    }),
    shallowEqual,
  );
  const look = SYNC_LOOKS[syncState];
  const failed = syncState === 'failed';

  return (
    <StripCard tone={look.tone} label={title}>
      <Txt as="strong">{title}</Txt>
      <Txt as="small" ink="soft">
        {detail}
      </Txt>
      <Line>
        <Pill
          {...look}
          {...(syncState === 'pending' && {
            label: `Waiting for ${wait}`,
            icon: 'clock-outline',
          })}
        />
      </Line>
      <FieldProblem problem={item.lastError} />
      {(failed || canDelete(item)) && (
        <Line wrap gap="md">
          {failed && (
            <LinkButton
              icon="refresh"
              label="Retry"
              onPress={() => actions.retry(item)}
            />
          )}
          {canEdit(item) && (
            <LinkButton
              icon="pencil-outline"
              label="Edit"
              onPress={() => actions.edit(item)}
            />
          )}
          {canDelete(item) && (
            <LinkButton
              icon="trash-can-outline"
              ink="bad"
              label="Delete"
              onPress={() => actions.remove(item)}
            />
          )}
        </Line>
      )}
    </StripCard>
  );
}
