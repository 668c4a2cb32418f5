import { z } from 'zod';

import { lockSchema, type Lock } from '../domain/assets/lock';
import {
  defectDraftSchema,
  issueDraftSchema,
  prestartDraftSchema,
  sheetDraftSchema,
} from '../domain/drafts';
import { timerSchema } from '../domain/jobs/timeLog';
import { assetSchema } from '../domain/records/asset';
import { crashReportSchema } from '../domain/records/crashReport';
import { defectSchema } from '../domain/records/defect';
import { jobSchema } from '../domain/records/job';
import { photoSchema } from '../domain/records/photo';
import { prestartSchema } from '../domain/records/prestart';
import { serviceSheetSchema } from '../domain/records/serviceSheet';
import { shiftSchema } from '../domain/records/shift';
import { templateSchema } from '../domain/records/template';
import { timeEntrySchema } from '../domain/records/timeEntry';
import { userSchema } from '../domain/records/user';
import type { Table } from './store/table';

const sessionSchema = z.object({
  companyId: z.string(),
  email: z.string(),
  user: userSchema,
  claimedRoles: z.array(z.string()),
});

const noticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  lines: z.array(z.string()),
});

const syncMarksSchema = z.object({
  /** Whether the first download has been completed. */
  downloaded: z.boolean().optional(),
  lastSyncAt: z.number().optional(),
  /** When readings, defects and locks were last brought up to date. */
  refreshedAt: z.number().optional(),
  shiftCursor: z.number().optional(),
  defectsSeen: z.string().optional(),
});

const historyMarksSchema = z.object({
  lastView: z.number(),
  /** Set once the first pages are stored. */
  refreshedAt: z.number().optional(),
  revision: z.number(),
});

const ownerSchema = z.object({ companyId: z.string(), userId: z.string() });
const themeSchema = z.enum(['system', 'light', 'dark']);

export type Session = z.infer<typeof sessionSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type SyncMarks = z.infer<typeof syncMarksSchema>;
export type HistoryMarks = z.infer<typeof historyMarksSchema>;
export type ThemeChoice = z.infer<typeof themeSchema>;

/** The asset is in the key, so that even an unreadable row locks it. */
export const lockKey = (lock: Pick<Lock, 'id' | 'assetId'>): string =>
  `${lock.id}/${lock.assetId}`;

const EARLY = { early: true };

const table = <Row>(
  scope: Table<Row>['scope'],
  name: string,
  schema: z.ZodType<Row>,
  options?: Pick<Table<Row>, 'early' | 'packed' | 'salvage'>,
): Table<Row> => ({ scope, name, schema, ...options });

/** Everything stored but the outgoing queue, drafts and asset history. */
export const tables = {
  session: table('phone', 'session', sessionSchema),
  phoneId: table('phone', 'phoneId', z.string()),
  theme: table('phone', 'theme', themeSchema),
  crashes: table('phone', 'crashes', crashReportSchema),
  /** Users who signed out, until their history and photos are gone too. */
  leavers: table('phone', 'leavers', ownerSchema),

  assets: table('company', 'assets', assetSchema, { packed: true }),
  templates: table('company', 'templates', templateSchema, EARLY),
  locks: table('company', 'locks', lockSchema, {
    early: true,
    salvage(key) {
      const [id, assetId = ''] = key.split('/');
      return lockSchema.parse({ id, assetId, synced: false });
    },
  }),

  // The office's copies: downloaded, or kept from what this phone has sent.
  jobs: table('user', 'jobs', jobSchema, EARLY),
  shifts: table('user', 'shifts', shiftSchema),
  defects: table('user', 'defects', defectSchema),
  prestarts: table('user', 'prestarts', prestartSchema),
  sheets: table('user', 'sheets', serviceSheetSchema),
  timeEntries: table('user', 'timeEntries', timeEntrySchema),
  photos: table('user', 'photos', photoSchema),

  /** Worked out from the shifts and the queue, and kept for a quick start. */
  openShift: table('user', 'openShift', shiftSchema, EARLY),
  timer: table('user', 'timer', timerSchema, EARLY),
  notices: table('user', 'notices', noticeSchema, EARLY),
  recentAssets: table('user', 'recentAssets', z.array(z.string())),
  syncMarks: table('user', 'syncMarks', syncMarksSchema, EARLY),
  histories: table('user', 'histories', historyMarksSchema, EARLY),
  /** By collection, the ids of the office's documents that were left out. */
  unreadable: table('user', 'unreadable', z.array(z.string()), EARLY),
  damageSeen: table('user', 'damageSeen', z.number(), EARLY),
};

export const drafts = {
  prestart: table('user', 'prestartDrafts', prestartDraftSchema, EARLY),
  sheet: table('user', 'sheetDrafts', sheetDraftSchema, EARLY),
  defect: table('user', 'defectDrafts', defectDraftSchema, EARLY),
  issue: table('user', 'issueDrafts', issueDraftSchema, EARLY),
};
