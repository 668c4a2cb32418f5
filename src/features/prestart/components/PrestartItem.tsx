import { memo, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { LIMITS } from '../../../domain/limits';
import { sayDate } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { RangeLine } from '../../../shared/components/checklist/RangeLine';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Pill } from '../../../shared/components/feedback/Pill';
import { FieldProblem } from '../../../shared/components/forms/Labelled';
import { NumberBox } from '../../../shared/components/forms/NumberBox';
import { QuickWords } from '../../../shared/components/forms/QuickWords';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { PhotoField } from '../../../shared/components/photos/PhotoField';
import {
  CRITICAL_ITEM,
  RESULT_LOOKS,
} from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import {
  usePrestartItemViewModel,
  type PrestartItemProps,
} from '../viewmodels/usePrestartItemViewModel';
import { ResultButtons } from './ResultButtons';

const FAULT_WORDS = [
  'Leaking',
  'Cracked',
  'Loose',
  'Worn',
  'Low',
  'Missing',
  'Not working',
];

type Props = PrestartItemProps & { showGaps: boolean };

export const PrestartItem = memo(function PrestartItem({
  showGaps,
  ...props
}: Props): ReactElement {
  const { item, handle } = props;
  const {
    answer,
    gap,
    photos,
    photosUsed,
    known,
    change,
    settle,
    confirmKnown,
    reportNow,
  } = usePrestartItemViewModel(props);
  const { result, reading = '', comment = '' } = answer;
  const readingBox = useRef<TextInput>(null);
  const problemWith = (field: string): string | undefined =>
    showGaps && gap?.field === field ? gap.message : undefined;

  return (
    <StripCard
      label={item.text}
      tone={result ? RESULT_LOOKS[result].tone : 'neutral'}
    >
      <Line wrap spread>
        <Txt as="heading">{item.text}</Txt>
        {item.critical && <Pill {...CRITICAL_ITEM} />}
      </Line>
      {known && (
        <Callout
          tone="warn"
          title={`Open since ${sayDate(known.createdAt)}`}
          message={known.description}
        >
          {!(result === 'fail' && answer.repeatOf) && (
            <BigButton
              look="plain"
              label="Still there"
              onPress={confirmKnown}
            />
          )}
        </Callout>
      )}
      {item.type === 'value' && result !== 'na' && (
        <>
          <NumberBox
            key={item.id}
            ref={readingBox}
            signed
            hideLabel
            label="Reading"
            placeholder="Reading"
            unit={item.unit}
            value={reading}
            onChange={text => change({ reading: text })}
            onSubmitEditing={() => settle()}
            problem={problemWith('reading')}
          />
          <RangeLine item={item} reading={reading} />
        </>
      )}
      <ResultButtons
        label={item.text}
        result={result}
        onChoose={chosen => {
          settle({ result: chosen });
          if (chosen === 'pass' && !reading) readingBox.current?.focus();
        }}
      />
      <FieldProblem problem={problemWith('result')} />
      {result === 'fail' && (
        <>
          <QuickWords
            words={FAULT_WORDS}
            text={comment}
            onChange={text => change({ comment: text })}
          />
          <TextBox
            key={item.id}
            multiline
            label="What is wrong?"
            max={LIMITS.note}
            value={comment}
            onChange={text => change({ comment: text })}
            problem={problemWith('comment')}
          />
          <PhotoField
            holder={handle}
            itemId={item.id}
            photos={photos}
            used={photosUsed}
          />
          {item.critical && (
            <Callout
              tone="bad"
              title="Do not run it. Tag the machine."
              message="Nobody else knows until you submit. If you stop the check here, report it now."
            >
              <BigButton
                look="plain"
                label="Report it now"
                onPress={reportNow}
              />
            </Callout>
          )}
        </>
      )}
    </StripCard>
  );
});
