import type { ReactElement } from 'react';

import { sayCount, sayDate } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Blank, Waiting } from '../../../shared/components/feedback/Blank';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Txt } from '../../../shared/components/typography/Txt';
import type { HistoryViewModel } from '../viewmodels/useHistoryViewModel';

type Props = { model: HistoryViewModel };

function NothingStored({ model: { fetching } }: Props): ReactElement {
  if (fetching.online && !fetching.problem)
    return <Waiting label="Loading history" />;
  return (
    <Blank
      icon="cloud-off-outline"
      title="History available when online"
      message={
        fetching.problem ??
        'This phone keeps history for your jobs’ machines, and for those you have opened lately.'
      }
    >
      {fetching.online && (
        <BigButton look="plain" label="Try again" onPress={fetching.refresh} />
      )}
    </Blank>
  );
}

function Older({
  model: { fetching, horizon, sifting, rows },
}: Props): ReactElement | null {
  if (!horizon) {
    return rows.length ? (
      <Txt ink="soft" centered>
        {sifting
          ? 'The whole history was searched.'
          : 'This is the first record.'}
      </Txt>
    ) : null;
  }
  const date = sayDate(horizon.at);
  if (sifting) {
    return (
      <Callout
        tone="neutral"
        title={`Some records before ${date} were not searched`}
        message={
          fetching.online ? undefined : 'They are available when online.'
        }
      >
        {fetching.online && (
          <BigButton
            look="plain"
            label="Load and search them"
            busy={fetching.paging}
            onPress={fetching.loadAll}
          />
        )}
      </Callout>
    );
  }
  return fetching.online ? (
    <BigButton
      look="plain"
      label="Load older records"
      busy={fetching.paging}
      onPress={fetching.loadOlder}
    />
  ) : (
    <Callout
      tone="neutral"
      icon="cloud-off-outline"
      title="Stored history ends here"
      message={`It is complete back to ${date}. Older records are available when online.`}
    />
  );
}

/** Under the last row: whether there is more, and how to get it. */
export function HistoryEnd({ model }: Props): ReactElement | null {
  const { history, rows, moreStored, sifting, showMore } = model;
  if (!history.settled) return null;
  if (!history.stored) return <NothingStored model={model} />;
  if (moreStored)
    return (
      <BigButton look="plain" label="Load older records" onPress={showMore} />
    );

  const unreadable = Object.values(history.stored.head.unreadable).flat()
    .length;
  return (
    <>
      {!rows.length && (
        <Blank
          icon={sifting ? 'magnify' : 'history'}
          title={sifting ? 'Nothing matches' : 'Nothing recorded yet'}
          message={
            sifting
              ? 'Try fewer or shorter words, or another filter.'
              : 'Records show here as crews make them.'
          }
        />
      )}
      <Older model={model} />
      {unreadable > 0 && (
        <Callout
          tone="warn"
          title={`${sayCount(unreadable, 'record')} could not be read`}
          message="Ask the office to check this machine’s records."
        />
      )}
    </>
  );
}
