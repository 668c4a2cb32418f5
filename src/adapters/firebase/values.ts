import { serverTimestamp, Timestamp } from 'firebase/firestore/lite';

import { SERVER_TIME, type Fields } from '../../ports/office';

const isDateField = (field: string): boolean =>
  /^(at|scheduledStart|.+At)$/.test(field);

// Firestore keeps microseconds, and a double holds those exactly as a fraction
// of epoch milliseconds until the 2200s.
function secondsAndNanos(moment: number): [number, number] {
  const seconds = Math.floor(moment / 1000);
  const micros = Math.round((moment - seconds * 1000) * 1000);
  return [seconds, Math.min(micros, 999_999) * 1000];
}

const isMap = (value: unknown): value is Fields =>
  typeof value === 'object' && value?.constructor?.name === 'Object';

const mapFields = (
  fields: Fields,
  convert: (value: unknown, field: string) => unknown,
): Fields =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([field, value]) => [field, convert(value, field)]),
  );

export function toFirestore(value: unknown, field = ''): unknown {
  if (value === SERVER_TIME) return serverTimestamp();
  if (typeof value === 'number' && isDateField(field)) {
    return new Timestamp(...secondsAndNanos(value));
  }
  if (Array.isArray(value)) return value.map(each => toFirestore(each));
  return isMap(value) ? mapFields(value, toFirestore) : value;
}

export function fromFirestore(value: unknown): unknown {
  if (value instanceof Timestamp) {
    return value.seconds * 1000 + Math.floor(value.nanoseconds / 1000) / 1000;
  }
  if (Array.isArray(value)) return value.map(fromFirestore);
  return isMap(value) ? mapFields(value, fromFirestore) : value;
}
