/** Input limits. firestore.rules repeats those on top-level fields. */
export const LIMITS = {
  id: 128,
  name: 200,
  /** An item's text or section, or a task's title. */
  itemText: 500,
  unit: 40,
  descriptionMin: 10,
  description: 500,
  /** A fail comment, an item's note, a hold note or a meter reason. */
  note: 1000,
  /** A sheet's own notes, or an issue report. */
  longText: 5000,
  items: 500,
  photos: 6,
  smu: 999_999,
  /** Either side of zero. */
  measurement: 999_999_999,
  templateVersion: 1_000_000_000,
  entryMinutes: 720,
  /** How far back time can be entered, and is checked for overlap. */
  entryDaysBack: 90,
  shiftHours: 72,
  /** A whole record as UTF-8 JSON; Firestore stops at 1 MiB. */
  recordBytes: 800_000,
} as const;

export const PHOTO_TARGET = { longEdge: 1600, quality: 0.7 } as const;
