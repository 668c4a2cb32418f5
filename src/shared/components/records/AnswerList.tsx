import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  itemOfAnswer,
  outOfRange,
  sayRange,
  sectionsOf,
} from '../../../domain/checklist';
import { isSkipped } from '../../../domain/jobs/sheet';
import type { PrestartAnswer } from '../../../domain/records/prestart';
import type { SheetAnswer } from '../../../domain/records/serviceSheet';
import { sayAll, sayNumber } from '../../../domain/wording';
import { space } from '../../theme';
import { Pill, type PillProps } from '../feedback/Pill';
import { LongList } from '../layout/LongList';
import { Line, Pile } from '../layout/Stacks';
import { Thumbnails } from '../photos/Thumbnails';
import { Overline } from '../typography/Overline';
import { Txt } from '../typography/Txt';
import { RESULT_LOOKS } from './statuses';

type Answer = PrestartAnswer | SheetAnswer;

function lookOf(answer: Answer): PillProps {
  if ('result' in answer) return RESULT_LOOKS[answer.result];
  if (isSkipped(answer))
    return { label: 'Skipped', tone: 'warn', icon: 'debug-step-over' };
  if (answer.value === undefined)
    return { ...RESULT_LOOKS.pass, label: 'Done' };
  const label = sayNumber(answer.value, answer.unit);
  return outOfRange(answer.value, answer)
    ? { label, tone: 'bad', icon: 'alert' }
    : { label, tone: 'accent', icon: 'ruler' };
}

/** One item as it was asked and answered. */
export function AnswerLine({ answer }: { answer: Answer }): ReactElement {
  const isCheck = 'result' in answer;
  const remark = isCheck ? answer.comment : answer.note;
  const reading =
    answer.value !== undefined &&
    sayAll(
      isCheck && sayNumber(answer.value, answer.unit),
      outOfRange(answer.value, answer),
      sayRange(answer),
    );
  return (
    <Pile gap="xs">
      <Line top spread gap="md">
        <Pile fill gap="xs" style={styles.question}>
          <Txt>{itemOfAnswer(answer).text}</Txt>
          {!!reading && (
            <Txt as="small" ink="soft">
              {reading}
            </Txt>
          )}
        </Pile>
        <Pill {...lookOf(answer)} />
      </Line>
      {!!remark && <Txt as="strong">{`“${remark}”`}</Txt>}
      {isCheck && <Thumbnails photoIds={answer.photoIds} />}
    </Pile>
  );
}

type Props = { answers?: readonly Answer[]; children: ReactNode };

const renderRow = (row: Answer | string): ReactElement =>
  typeof row === 'string' ? (
    <View style={styles.section}>
      <Overline title={row} />
    </View>
  ) : (
    <AnswerLine answer={row} />
  );

const typeOf = (row: Answer | string): string => typeof row;

/** A record's answers, read-only and by section, under its other details. */
export function AnswerList({ answers, children }: Props): ReactElement {
  const rows = useMemo(
    () =>
      sectionsOf(answers ?? []).flatMap(({ title, indexes }) => [
        title,
        ...indexes.flatMap(index => answers?.[index] ?? []),
      ]),
    [answers],
  );
  return (
    <LongList
      data={rows}
      getItemType={typeOf}
      renderRow={renderRow}
      top={children}
    />
  );
}

const styles = StyleSheet.create({
  question: { minWidth: '45%' },
  section: { paddingTop: space.md },
});
