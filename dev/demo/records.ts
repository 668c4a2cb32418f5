import type { Defect } from '../../src/domain/records/defect';
import type { Job } from '../../src/domain/records/job';
import type { Prestart } from '../../src/domain/records/prestart';
import type { ServiceSheet } from '../../src/domain/records/serviceSheet';
import type { Shift } from '../../src/domain/records/shift';
import type { TimeEntry } from '../../src/domain/records/timeEntry';
import type { Person } from './crew';

/** The documents that one event left behind. */
export type Records = {
  jobs?: Job[];
  prestarts?: Prestart[];
  shifts?: Shift[];
  defects?: Defect[];
  serviceSheets?: ServiceSheet[];
  timeEntries?: TimeEntry[];
};

export const together = (events: Records[]): Required<Records> => ({
  jobs: events.flatMap(event => event.jobs ?? []),
  prestarts: events.flatMap(event => event.prestarts ?? []),
  shifts: events.flatMap(event => event.shifts ?? []),
  defects: events.flatMap(event => event.defects ?? []),
  serviceSheets: events.flatMap(event => event.serviceSheets ?? []),
  timeEntries: events.flatMap(event => event.timeEntries ?? []),
});

export const sentBy = ({ uid, name }: Person, syncedAt: number) => ({
  userId: uid,
  authorName: name,
  syncedAt,
});

export const raisedBy = ({ uid, name }: Person, createdAt: number) => ({
  raisedBy: uid,
  authorName: name,
  createdAt,
  syncedAt: createdAt,
  photoIds: [],
});
