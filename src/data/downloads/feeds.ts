import type { Role } from '../../domain/records/user';
import type { OfficeQuery } from '../../ports/office';
import type { Workspace } from '../workspace';
import { downloadOpenDefects } from './defects';
import { downloadAssets, downloadTemplates } from './fleet';
import { downloadLocks } from './locks';
import { queries } from './queries';
import { downloadOwnShift, downloadRecentShifts } from './shifts';
import { downloadJobs, downloadTimeEntries } from './work';

export type FeedName =
  | 'locks'
  | 'assets'
  | 'templates'
  | 'readings'
  | 'defects'
  | 'ownShift'
  | 'jobs'
  | 'time';

export type Feed = {
  name: FeedName;
  /** Shown during the first download. */
  title: string;
  /** Without one, any field role needs it. */
  role?: Role;
  download(workspace: Workspace): Promise<void>;
  /** A change in this query downloads the feed again at once. */
  live?(userId: string): OfficeQuery;
};

export const FEEDS: readonly Feed[] = [
  {
    name: 'locks',
    title: 'Do not operate list',
    download: downloadLocks,
    live: queries.locks,
  },
  { name: 'assets', title: 'Machines', download: downloadAssets },
  {
    name: 'templates',
    title: 'Checklists',
    download: downloadTemplates,
    live: queries.templates,
  },
  { name: 'readings', title: 'Meter readings', download: downloadRecentShifts },
  { name: 'defects', title: 'Open defects', download: downloadOpenDefects },
  {
    name: 'ownShift',
    title: 'Your shift',
    role: 'operator',
    download: downloadOwnShift,
  },
  {
    name: 'jobs',
    title: 'Your jobs',
    role: 'fitter',
    download: downloadJobs,
    live: queries.unfinishedJobs,
  },
  {
    name: 'time',
    title: 'Your hours',
    role: 'fitter',
    download: downloadTimeEntries,
  },
];

export const feedsFor = (roles: readonly Role[]): Feed[] =>
  FEEDS.filter(feed => (feed.role ? roles.includes(feed.role) : roles.length));
