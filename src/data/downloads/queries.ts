import type { Filter, OfficeQuery } from '../../ports/office';

export const ASSETS_A_PAGE = 500;
export const MOST_OPEN_DEFECTS = 1000;
export const SHIFTS_AN_ASSET = 3;

export const NOT_CLOSED: Filter = ['status', 'in', ['open', 'acknowledged']];

/** Every query but history's. Each has its index in firestore.indexes.json. */
export const queries = {
  assets: (): OfficeQuery => ({ collection: 'assets' }),
  assetsByChange: (): OfficeQuery => ({
    collection: 'assets',
    orderBy: ['updatedAt', 'asc'],
  }),
  assetsChangedSince: (since: number): OfficeQuery => ({
    collection: 'assets',
    where: [['updatedAt', '>', since]],
    orderBy: ['updatedAt', 'asc'],
  }),
  lastChangedAsset: (now: number): OfficeQuery => ({
    collection: 'assets',
    where: [['updatedAt', '<=', now]],
    orderBy: ['updatedAt', 'desc'],
    limit: 1,
  }),
  templates: (): OfficeQuery => ({ collection: 'templates' }),
  // `!=`, so that a defect with a status nobody knows still locks.
  locks: (): OfficeQuery => ({
    collection: 'defects',
    where: [
      ['severity', '==', 'critical'],
      ['status', '!=', 'closed'],
    ],
  }),
  openDefects: (): OfficeQuery => ({
    collection: 'defects',
    where: [NOT_CLOSED],
    orderBy: ['createdAt', 'desc'],
  }),
  lastSyncedDefect: (): OfficeQuery => ({
    collection: 'defects',
    orderBy: ['syncedAt', 'desc'],
    limit: 1,
  }),
  openDefectsOf: (assetId: string): OfficeQuery => ({
    collection: 'defects',
    where: [['assetId', '==', assetId], NOT_CLOSED],
  }),
  shiftsSince: (cursor: number): OfficeQuery => ({
    collection: 'shifts',
    where: [['syncedAt', '>', cursor]],
    orderBy: ['syncedAt', 'desc'],
    limit: 300,
  }),
  lastShiftsOf: (assetId: string): OfficeQuery => ({
    collection: 'shifts',
    where: [['assetId', '==', assetId]],
    orderBy: ['startAt', 'desc'],
    limit: SHIFTS_AN_ASSET,
  }),
  openShiftsBy: (userId: string): OfficeQuery => ({
    collection: 'shifts',
    where: [
      ['userId', '==', userId],
      ['status', '==', 'open'],
    ],
  }),
  unfinishedJobs: (userId: string): OfficeQuery => ({
    collection: 'jobs',
    where: [
      ['assignedTo', '==', userId],
      ['status', '!=', 'completed'],
    ],
  }),
  jobsCompletedSince: (userId: string, since: number): OfficeQuery => ({
    collection: 'jobs',
    where: [
      ['assignedTo', '==', userId],
      ['status', '==', 'completed'],
      ['updatedAt', '>=', since],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: 100,
  }),
  timeEntriesSince: (userId: string, since: number): OfficeQuery => ({
    collection: 'timeEntries',
    where: [
      ['userId', '==', userId],
      ['startAt', '>=', since],
    ],
    orderBy: ['startAt', 'desc'],
  }),
};
