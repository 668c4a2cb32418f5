import { Refusal } from '../../domain/refusal';
import { RemoteError, type RemoteErrorKind } from '../../ports/remoteError';
import { findItem, putItem } from '../queue/outbox';
import { StorageError } from '../store/database';
import type { Workspace } from '../workspace';

/** Whatever is not known to be final is tried again. */
export const kindOf = (error: unknown): RemoteErrorKind =>
  error instanceof RemoteError ? error.kind : 'unreachable';

export const NOT_SAVED =
  'This could not be saved. The phone may be full: free some space, then try again.';

/** Any error, in words for the crew. */
export function explain(error: unknown): string {
  if (error instanceof StorageError) return NOT_SAVED;
  if (error instanceof Refusal || error instanceof RemoteError) {
    return error.message;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return `That did not work. ${detail}`;
}

export const markFailed = (
  workspace: Workspace,
  id: string,
  error: unknown,
): Promise<void> =>
  workspace.save(state => {
    const item = findItem(state, id);
    return item
      ? [
          putItem(item, {
            syncState: 'failed',
            lastError: explain(error),
            mayHaveLanded: false,
          }),
        ]
      : [];
  });
