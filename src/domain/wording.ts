import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Defect, Severity } from './records/defect';
import type { Coordinates } from './records/fields';
import type { JobStatus } from './records/job';
import type { Role } from './records/user';
import { CLOCK_SKEW, MINUTE } from './time';

const grouped = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });

export const sayNumber = (value: number, unit?: string): string =>
  [grouped.format(value || 0), unit].filter(Boolean).join(' ');

export const saySmu = (value: number): string => sayNumber(value, 'h');

export const sayChange = (change: number, unit?: string): string =>
  change === 0
    ? 'No change'
    : `${change > 0 ? '+' : '−'}${sayNumber(Math.abs(change), unit)}`;

export const sayCount = (
  count: number,
  one: string,
  many = `${one}s`,
): string => sayNumber(count, count === 1 ? one : many);

export const sayTime = (moment: number): string => format(moment, 'HH:mm');

export const sayDate = (moment: number): string => format(moment, 'd MMM yyyy');

export const sayMonth = (moment: number): string => format(moment, 'MMMM yyyy');

/** With `now`, a day next to today is named instead of dated. */
export function sayMoment(moment: number, now?: number): string {
  const nearby =
    now === undefined
      ? undefined
      : ['Yesterday', 'Today', 'Tomorrow'][
          differenceInCalendarDays(moment, now) + 1
        ];
  return `${nearby ?? sayDate(moment)}, ${sayTime(moment)}`;
}

export function sayAge(moment: number, now: number): string {
  if (moment > now + CLOCK_SKEW) return sayMoment(moment);
  return now - moment < MINUTE
    ? 'just now'
    : formatDistanceStrict(moment, now, { addSuffix: true });
}

export function sayMinutes(minutes: number): string {
  const whole = Math.floor(minutes);
  const parts = [
    whole >= 60 && `${Math.floor(whole / 60)} h`,
    (whole % 60 > 0 || whole === 0) && `${whole % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

export const sayPlace = ({
  lat,
  lng,
}: Partial<Coordinates>): string | undefined =>
  lat === undefined || lng === undefined
    ? undefined
    : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Joins the parts that are there into one line of small print. */
export const sayAll = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const ROLE_WORDS: Record<Role, string> = {
  operator: 'Operator',
  fitter: 'Fitter',
};

export const SEVERITY_WORDS: Record<Severity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const DEFECT_STATUS_WORDS: Record<Defect['status'], string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  closed: 'Closed',
};

export const JOB_STATUS_WORDS: Record<JobStatus, string> = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  on_hold: 'On hold',
  completed: 'Completed',
};
