import {
  clipText,
  readDescription,
  tidyText,
} from '../../src/domain/input/text';
import { describeFailure } from '../../src/domain/prestart/records';
import { newDefectSchema } from '../../src/domain/records/defect';

const fitsADefect = text =>
  newDefectSchema.shape.description.safeParse(text).success;

test('a description runs from 10 to 500 characters, outer spaces aside', () => {
  expect(readDescription('  123456789  ').problem).toContain('at least 10');
  expect(readDescription('🛞'.repeat(5)).problem).toContain('at least 10');
  expect(readDescription(` ${'x'.repeat(500)} `).value).toHaveLength(500);
  expect(readDescription(`${'x'.repeat(499)}🛞`).problem).toBe(
    'Too long by 1 character. The limit is 500.',
  );
});

test('text is never left with half an emoji', () => {
  expect(clipText('ab🛞cd', 4)).toBe('ab…');
  expect(tidyText('rim \ud83d')).toBe('rim \ufffd');
  expect(tidyText('油漏れ <b>🛞</b>')).toBe('油漏れ <b>🛞</b>');
});

test.each([
  [{ text: 'Oil', comment: 'Low' }, 'Failed prestart. Oil: Low'],
  [
    { text: 'Air', value: 600, unit: 'kPa', comment: 'Slow' },
    'Air (600 kPa): Slow',
  ],
  [
    { text: 'x'.repeat(500), comment: '🛞'.repeat(500) },
    expect.stringMatching(/^x{199}…: (🛞)+…$/),
  ],
])('a failed item becomes a description that fits: %#', (answer, expected) => {
  expect(describeFailure(answer)).toEqual(expected);
  expect(fitsADefect(describeFailure(answer))).toBe(true);
});
