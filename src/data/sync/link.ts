import { userSchema } from '../../domain/records/user';
import { selectSession } from '../selectors/session';
import type { LinkState } from '../store/status';
import { ONLY, put } from '../store/table';
import { tables } from '../tables';
import type { Workspace } from '../workspace';
import { createBackoff } from './backoff';
import { DEADLINES } from './deadlines';
import { kindOf } from './failures';

/**
 * Whether the office can be reached as this user. Nothing is sent until a
 * read of their profile says so, which keeps a record made offline editable.
 */
export type Link = {
  isUp(): boolean;
  check(options?: { freshToken: boolean }): Promise<boolean>;
  /** The phone says that it has no connection. */
  lost(): void;
  /** Starts the back-off again from its shortest wait. */
  forgive(): void;
};

async function probe(
  workspace: Workspace,
  freshToken: boolean,
): Promise<LinkState> {
  const { ports, remote, userId, companyId } = workspace;
  const uid = await remote(DEADLINES.small, () => ports.accounts.currentUid());
  if (uid !== userId) return 'signIn';
  const account = freshToken
    ? await remote(DEADLINES.small, () => ports.accounts.refresh())
    : undefined;
  if (account && account.uid !== userId) return 'signIn';

  const movedAway = account && account.companyId !== companyId;
  let doc;
  try {
    doc = movedAway ? null : await workspace.office().get('users', userId);
  } catch (error) {
    if (freshToken || kindOf(error) === 'unreachable') throw error;
    return probe(workspace, true);
  }

  const session = selectSession(workspace.getState());
  if (!session) return 'signIn';
  const user = userSchema.safeParse(doc).data ?? {
    ...session.user,
    active: false,
  };
  const claimedRoles = account?.roles ?? session.claimedRoles;
  if (!freshToken && user.roles.some(role => !claimedRoles.includes(role))) {
    return probe(workspace, true);
  }
  const renewed = { ...session, user, claimedRoles };
  if (JSON.stringify(renewed) !== JSON.stringify(session)) {
    // Queued behind a sign-out, this must not sign the user back in.
    await workspace.save(state =>
      selectSession(state) ? [put(tables.session, ONLY, renewed)] : [],
    );
  }
  return user.active ? 'up' : 'inactive';
}

export function createLink(workspace: Workspace, onUp: () => void): Link {
  const backoff = createBackoff(workspace, () => void check());
  const isUp = (): boolean =>
    workspace.isOpen() && workspace.getState().status.link === 'up';
  let started = 0;
  let heard = 0;
  // Once doubted, the old token cannot bring the link back up.
  let tokenInDoubt = false;

  function report(link: LinkState, turn: number): void {
    // A check that hung on a dead link does not overrule a later one.
    if (turn < heard || !workspace.isOpen()) return;
    heard = turn;
    const wasUp = isUp();
    workspace.setStatus({ link });
    if (link !== 'up') return backoff.fail('link');
    backoff.forgiveAll();
    if (!wasUp) onUp();
  }

  async function check(
    { freshToken } = { freshToken: false },
  ): Promise<boolean> {
    const turn = ++started;
    const fresh = (tokenInDoubt ||= freshToken);
    const link = await probe(workspace, fresh).catch(error =>
      kindOf(error) === 'signedOut' ? 'signIn' : 'down',
    );
    if (fresh && link !== 'down') tokenInDoubt = false;
    report(link as LinkState, turn);
    return link === 'up' && isUp();
  }

  return {
    isUp,
    check,
    lost: () => report('down', ++started),
    forgive: backoff.forgiveAll,
  };
}
