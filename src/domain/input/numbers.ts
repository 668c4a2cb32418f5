import { LIMITS } from '../limits';
import type { Checked } from '../refusal';
import { sayNumber } from '../wording';

type NumberKind = {
  /** Completes "Enter …". */
  name: string;
  example: string;
  decimals: number;
  min: number;
  max: number;
  /** Units that may be typed after the digits. */
  units: readonly string[];
};

export const roundTo = (value: number, decimals: number): number =>
  Number(value.toFixed(decimals)) || 0;

const fold = (typed: string): string =>
  typed.normalize('NFKC').trim().toLowerCase();

function plainDigits(typed: string, units: readonly string[]): string {
  const folded = fold(typed);
  const unit = units.map(fold).find(each => each && folded.endsWith(each));
  return (unit ? folded.slice(0, -unit.length) : folded)
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[−–—]/g, '-')
    .replace(/['’٬\s]+/g, ' ')
    .trim();
}

/** Every number that the digits could stand for, thousands first. */
function readingsOf(digits: string): string[] {
  const inGroups =
    /^([1-9]\d{0,2}([ ,.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(digits);
  const plain = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(digits);
  return [
    inGroups && `${inGroups[1]?.replace(/\D/g, '')}.${inGroups[3] ?? ''}`,
    plain && `${plain[1]}.${plain[2] ?? ''}`,
  ].filter(reading => reading !== null);
}

function readNumber(typed: string, kind: NumberKind): Checked<number> {
  if (!typed.trim()) return { problem: `Enter ${kind.name}.` };
  const cleaned = plainDigits(typed.slice(0, 100), kind.units);
  const digits = cleaned.replace(/^[-+] ?/, '');
  const sign = cleaned.startsWith('-') ? -1 : 1;
  const [first, second] = readingsOf(digits).map(each => sign * Number(each));
  if (first === undefined || typed.length > 100) {
    return { problem: `Enter ${kind.name} in digits, like ${kind.example}.` };
  }

  let value = first;
  if (second !== undefined) {
    // Three digits follow one mark. A point is decimal where thousandths are
    // taken, and a comma groups where they are not; the rest is anyone's guess.
    const thousandths = kind.decimals >= 3;
    if (thousandths !== digits.includes('.')) {
      return {
        problem: `“${cleaned}” could be ${first} or ${second}. Type the one you mean.`,
      };
    }
    if (thousandths) value = second;
  }

  if (value < kind.min || value > kind.max) {
    return {
      problem: `Enter ${kind.name} from ${sayNumber(kind.min)} to ${sayNumber(kind.max)}.`,
    };
  }
  return roundTo(value, kind.decimals) === value
    ? { value: value || 0 }
    : { problem: `Use at most ${kind.decimals} decimal places.` };
}

const HOUR_UNITS = ['hours', 'hour', 'hrs', 'hr', 'h', 'smu'];

export const readSmu = (typed: string): Checked<number> =>
  readNumber(typed, {
    name: 'the meter reading',
    example: '5012.4',
    decimals: 2,
    min: 0,
    max: LIMITS.smu,
    units: HOUR_UNITS,
  });

/** Takes `11.5`, `11:30` and `11h30`. */
export function readShiftHours(typed: string): Checked<number> {
  const clock = /^(\d{1,2}) ?[:h] ?([0-5]\d) ?(?:m|mins?)?$/.exec(fold(typed));
  return readNumber(
    clock ? (Number(clock[1]) + Number(clock[2]) / 60).toFixed(2) : typed,
    {
      name: 'the shift’s hours',
      example: '11.5',
      decimals: 2,
      min: 0,
      max: LIMITS.shiftHours,
      units: HOUR_UNITS,
    },
  );
}

export const readMeasurement = (typed: string, unit = ''): Checked<number> =>
  readNumber(typed, {
    name: 'the reading',
    example: '12.5',
    decimals: 3,
    min: -LIMITS.measurement,
    max: LIMITS.measurement,
    units: [unit],
  });
