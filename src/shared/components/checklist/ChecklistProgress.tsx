import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useStored } from '../../hooks/useRuntime';
import { NavRow } from '../buttons/NavRow';
import { SquareButton } from '../buttons/SquareButton';
import { Gauge } from '../feedback/Gauge';
import { Prompt } from '../feedback/Prompt';
import { Line, Pile } from '../layout/Stacks';
import { Txt } from '../typography/Txt';
import type { Checklist } from './useChecklist';

type Props = { checklist: Checklist; onNext(): void };

export function ChecklistProgress({
  checklist,
  onNext,
}: Props): ReactElement | null {
  const { sections } = checklist;
  const [jumping, setJumping] = useState(false);
  const counts =
    useLastKnown(
      useStored(state => {
        const each = sections.flatMap(
          section => checklist.countDone(state, section) ?? [],
        );
        return each.length ? each : undefined;
      }, shallowEqual),
    ) ?? [];
  const done = counts.reduce((sum, count) => sum + count, 0);
  const total = checklist.rows.length - sections.length;
  // On a small phone, the field being typed in needs this room.
  if (useKeyboardHeight()) return null;

  return (
    <Line>
      <Pile fill gap="sm">
        <Txt as="tag">{`${done} of ${total} answered`}</Txt>
        <Gauge label="Items answered" done={done} total={total} />
      </Pile>
      <SquareButton
        label="Sections"
        icon="format-list-checks"
        caption="Sections"
        onPress={() => setJumping(true)}
      />
      <SquareButton
        label="Next unanswered"
        icon="chevron-double-down"
        caption="Next"
        repeats
        onPress={onNext}
      />
      {jumping && (
        <Prompt
          title="Sections"
          cancelLabel="Close"
          onCancel={() => setJumping(false)}
        >
          {sections.map((section, at) => {
            const whole = counts[at] === section.indexes.length;
            return (
              <NavRow
                key={section.title}
                icon={whole ? 'check' : 'dots-horizontal'}
                tone={whole ? 'good' : 'neutral'}
                title={section.title}
                detail={`${counts[at]} of ${section.indexes.length}`}
                onPress={() => {
                  setJumping(false);
                  checklist.showSection(section);
                }}
              />
            );
          })}
        </Prompt>
      )}
    </Line>
  );
}
