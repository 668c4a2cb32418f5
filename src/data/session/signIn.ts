import {
  credentialsSchema,
  type Credentials,
} from '../../domain/input/credentials';
import { userSchema } from '../../domain/records/user';
import { Refusal } from '../../domain/refusal';
import type { Ports } from '../../ports';
import { createRemote, DEADLINES } from '../sync/deadlines';
import type { Session } from '../tables';

export const INACTIVE =
  'This account is not active – contact your administrator';

/** Resolves only for an active member of the company that was typed. */
export async function admit(
  ports: Ports,
  typed: Credentials,
): Promise<Session> {
  const { data, error } = credentialsSchema.safeParse(typed);
  if (error) throw new Refusal(error.issues[0]?.message);
  const { company: companyId, email, password } = data;
  const { remote } = createRemote(ports.clock, () => true);

  const account = await remote(DEADLINES.write, () =>
    ports.accounts.signIn(email, password),
  );
  try {
    if (account.companyId !== companyId) {
      throw new Refusal(
        'That company code does not match this account. Check it and try again.',
      );
    }
    const doc = await remote(DEADLINES.small, () =>
      ports.officeOf(companyId).get('users', account.uid),
    );
    const user = userSchema.safeParse(doc).data;
    if (!user?.active) throw new Refusal(INACTIVE);
    return { companyId, email, user, claimedRoles: account.roles };
  } catch (refusal) {
    await ports.accounts.signOut();
    throw refusal;
  }
}
