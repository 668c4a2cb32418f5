import { useCallback, type ReactElement } from 'react';

import type { Item } from '../../../data/queue/outbox';
import { sayNumber } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Blank } from '../../../shared/components/feedback/Blank';
import { Gauge } from '../../../shared/components/feedback/Gauge';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { LongList } from '../../../shared/components/layout/LongList';
import { Page } from '../../../shared/components/layout/Page';
import { SyncCard } from '../../../shared/components/records/SyncCard';
import { Txt } from '../../../shared/components/typography/Txt';
import { QueueCard } from '../components/QueueCard';
import { useQueueViewModel } from '../viewmodels/useQueueViewModel';

const idOf = (item: Item): string => item.record.id;

export function QueueScreen(): ReactElement {
  const { items, sent, syncing, problem, actions, syncNow, deletion } =
    useQueueViewModel();
  const renderRow = useCallback(
    (item: Item) => <QueueCard item={item} actions={actions} />,
    [actions],
  );
  const total = sent + items.length;

  return (
    <Page
      list
      ground="header"
      title="Sync queue"
      tools={<SyncCard />}
      problem={problem}
      footer={
        <>
          {sent > 0 && items.length > 0 && (
            <>
              <Txt as="tag">{`Sent ${sayNumber(sent)} of ${sayNumber(total)}`}</Txt>
              <Gauge label="Sending" done={sent} total={total} />
            </>
          )}
          <BigButton
            label="Sync now"
            icon="sync"
            busy={syncing}
            onPress={syncNow}
          />
        </>
      }
    >
      <LongList
        data={items}
        keyExtractor={idOf}
        renderRow={renderRow}
        bottom={
          !items.length && (
            <Blank
              icon="cloud-check-outline"
              tone="good"
              title="The office has everything"
              message="What you save with no signal waits here, and goes by itself."
            />
          )
        }
      />
      {deletion && (
        <Prompt
          title="Delete this?"
          message={deletion.message}
          confirm={{
            look: 'danger',
            label: 'Delete',
            onPress: deletion.confirm,
          }}
          cancelLabel="Keep it"
          onCancel={deletion.cancel}
        />
      )}
    </Page>
  );
}
