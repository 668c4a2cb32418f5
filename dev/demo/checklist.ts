import type { TemplateItem } from '../../src/domain/records/template';
import { chance, toTenths } from './variation';

export type Line = {
  item: TemplateItem;
  /** Left out of the 250-hour service. */
  majorOnly: boolean;
  /** A measurement's usual reading, or its readings when new and when worn. */
  usual: number[];
};

export const itemId = (text: string): string =>
  text
    .toLowerCase()
    .replaceAll('/', '')
    .replace(/[^a-z0-9]+/g, '-');

function parseLine(section: string, line: string): Line {
  const [label = '', unit, range = '', usual] = line.split(' | ');
  const text = label.replace(/^[!+] /, '');
  const [min, max] = range.split('..');
  return {
    item: {
      id: itemId(text),
      section,
      text,
      type: unit ? 'value' : 'passfail',
      critical: label.startsWith('!'),
      ...(unit && { unit }),
      ...(min && { min: Number(min) }),
      ...(max && { max: Number(max) }),
    },
    majorOnly: label.startsWith('+'),
    usual: usual?.split(' to ').map(Number) ?? [],
  };
}

/**
 * Reads a checklist of one item a line:
 *
 *     # Section
 *     A check
 *     ! A critical check
 *     + A check for the 500-hour service only
 *     A measurement | unit | min..max | usual reading
 *     A part that wears | unit | min.. | new to worn
 */
export const parseChecklist = (source: string): Line[] =>
  source
    .split(/^# /m)
    .slice(1)
    .flatMap(block => {
      const [section = '', ...lines] = block.split('\n').filter(Boolean);
      return lines.map(line => parseLine(section, line));
    });

/** An answer's copy of its item, with a reading if it takes one. */
export function asked({ item, usual }: Line, recordId: string, wear = 0) {
  const { id, ...wording } = item;
  const [fresh, worn] = usual;
  if (fresh === undefined) return { itemId: id, ...wording };

  const reading =
    worn === undefined
      ? fresh * (0.985 + 0.03 * chance(recordId, id))
      : fresh + (worn - fresh) * wear;
  const value = fresh >= 150 ? Math.round(reading) : toTenths(reading);
  return { itemId: id, ...wording, value };
}
