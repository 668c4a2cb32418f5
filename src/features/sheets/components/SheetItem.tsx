import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { outOfRange } from '../../../domain/checklist';
import {
  withAnswer,
  type SheetDraft,
  type SheetDraftAnswer,
} from '../../../domain/drafts';
import { readMeasurement } from '../../../domain/input/numbers';
import { isAnswered, unansweredProblem } from '../../../domain/jobs/sheet';
import { LIMITS } from '../../../domain/limits';
import type { Defect } from '../../../domain/records/defect';
import type { TemplateItem } from '../../../domain/records/template';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Tap } from '../../../shared/components/buttons/Tap';
import { Pill } from '../../../shared/components/feedback/Pill';
import { FieldProblem } from '../../../shared/components/forms/Labelled';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { CRITICAL_ITEM } from '../../../shared/components/records/statuses';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import { space, touch, type Tone } from '../../../shared/theme';
import type { Previous } from '../viewmodels/useSheetViewModel';
import { Measurement } from './Measurement';

type Props = {
  handle: DraftHandle<SheetDraft>;
  assetId: string;
  item: TemplateItem;
  index: number;
  previous?: Previous;
  /** All of the sheet's. */
  defects: Defect[];
  showGaps: boolean;
  onLogDefect(itemId: string): void;
};

function toneOf(item: TemplateItem, answer: SheetDraftAnswer): Tone {
  const { value } = readMeasurement(answer.reading ?? '', item.unit);
  if (outOfRange(value, item)) return 'bad';
  if (answer.checked || value !== undefined) return 'good';
  return isAnswered(answer) ? 'warn' : 'neutral';
}

export const SheetItem = memo(function SheetItem({
  handle,
  assetId,
  item,
  index,
  previous,
  defects,
  showGaps,
  onLogDefect,
}: Props): ReactElement {
  const answer = useDraftPart(handle, draft => draft.answers[index]) ?? {};
  // The list reuses this row for other items, so the note's opener is named.
  const [noting, setNoting] = useState<string>();
  const { checked = false, reading = '', note = '' } = answer;
  const showNote = note !== '' || noting === item.id;
  const change = (patch: SheetDraftAnswer): void =>
    handle.change(draft => ({
      answers: withAnswer(draft.answers, index, patch),
      lastIndex: index,
    }));

  return (
    <StripCard label={item.text} tone={toneOf(item, answer)}>
      {item.type === 'value' ? (
        <>
          <Txt as="strong">{item.text}</Txt>
          <Measurement
            key={item.id}
            assetId={assetId}
            item={item}
            reading={reading}
            previous={previous}
            showProblem={showGaps}
            onChange={text => change({ reading: text })}
          />
        </>
      ) : (
        <Tap
          role="checkbox"
          aria-label={item.text}
          aria-checked={checked}
          onPress={() => change({ checked: !checked })}
          style={styles.check}
        >
          <Line>
            <Glyph
              name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={44}
              ink={checked ? 'good' : 'soft'}
            />
            <Txt as="strong">{item.text}</Txt>
          </Line>
        </Tap>
      )}
      <FieldProblem
        problem={showGaps && !isAnswered(answer) && unansweredProblem(item)}
      />
      {showNote && (
        <TextBox
          key={`note ${item.id}`}
          multiline
          autoFocus={note === ''}
          label="Note"
          max={LIMITS.note}
          value={note}
          onChange={text => {
            setNoting(item.id);
            change({ note: text });
          }}
          onBlur={() => setNoting(undefined)}
        />
      )}
      <DefectRows
        assetId={assetId}
        defects={defects.filter(defect => defect.sourceItemId === item.id)}
      />
      <Line wrap style={styles.extras}>
        {!showNote && (
          <LinkButton
            icon="note-edit-outline"
            label="Add note"
            onPress={() => setNoting(item.id)}
          />
        )}
        <LinkButton
          icon="alert-plus-outline"
          label="Log defect"
          onPress={() => onLogDefect(item.id)}
        />
        {item.critical && <Pill {...CRITICAL_ITEM} />}
      </Line>
    </StripCard>
  );
});

const styles = StyleSheet.create({
  check: { minHeight: touch.glove },
  extras: { marginVertical: -space.sm, rowGap: 0 },
});
