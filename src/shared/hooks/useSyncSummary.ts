import {
  selectFailedCount,
  selectSyncMarks,
  selectUnsentCount,
} from '../../data/selectors/sync';
import type { LinkState } from '../../data/store/status';
import { sayAge, sayAll, sayNumber } from '../../domain/wording';
import type { GlyphName } from '../components/typography/Glyph';
import { useNow } from './useNow';
import { useStored } from './useRuntime';

const LINK_WORDS: Partial<Record<LinkState, string>> = {
  down: 'Offline',
  signIn: 'Sign in to send',
  inactive: 'Paused',
};

export type SyncSummary = { headline: string; detail: string; icon: GlyphName };

export function useSyncSummary(): SyncSummary {
  const now = useNow();
  const link = useStored(state => state.status.link);
  const failed = useStored(selectFailedCount);
  const pending = useStored(selectUnsentCount) - failed;
  const lastSyncAt = useStored(state => selectSyncMarks(state).lastSyncAt);

  let icon: GlyphName = pending
    ? 'cloud-upload-outline'
    : 'cloud-check-outline';
  if (LINK_WORDS[link]) icon = 'cloud-off-outline';
  if (failed) icon = 'cloud-alert-outline';
  return {
    icon,
    headline:
      sayAll(
        pending > 0 && sayNumber(pending, 'pending'),
        failed > 0 && sayNumber(failed, 'failed'),
      ) || 'Nothing pending',
    detail: sayAll(
      LINK_WORDS[link],
      lastSyncAt === undefined
        ? 'Not synced yet'
        : `Last sync ${sayAge(lastSyncAt, now)}`,
    ),
  };
}
