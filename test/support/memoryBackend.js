import { ListPatch, SERVER_TIME } from '../../src/ports/office';
import { RemoteError } from '../../src/ports/remoteError';
import { runQuery } from './memoryQuery';

const ROLE_TO_WRITE = {
  prestarts: 'operator',
  shifts: 'operator',
  serviceSheets: 'fitter',
  timeEntries: 'fitter',
  jobs: 'fitter',
};

/** A copy as the server would store it at this time. */
export const stamped = (fields, now) =>
  JSON.parse(
    JSON.stringify(fields, (_, value) =>
      value === SERVER_TIME ? now : (value ?? undefined),
    ),
  );

const authorOf = doc => doc.raisedBy ?? doc.userId ?? doc.assignedTo;
const contentOf = doc => JSON.stringify({ ...doc, syncedAt: 0 });

function allow(condition) {
  if (!condition)
    throw new RemoteError('denied', 'The office does not allow this.');
}

/**
 * One phone's back-end ports on a `memoryCompany`. It keeps the rules' word on
 * who may write, replays and frozen shifts; it does not check fields.
 */
export function memoryBackend(server) {
  const { companyId, collection, logins } = server;
  const listeners = new Set();
  let token = null;

  function hold(login) {
    const before = token?.uid;
    token = login && { uid: login.uid, companyId, roles: login.roles };
    if (before !== token?.uid)
      listeners.forEach(listener => listener(token?.uid ?? null));
    return token;
  }

  const profileOf = caller => caller && collection('users').get(caller.uid);
  const rolesOf = caller =>
    profileOf(caller)?.active
      ? profileOf(caller).roles.filter(role => caller.roles.includes(role))
      : [];

  function mayWrite(caller, name, doc) {
    if (!profileOf(caller)?.active || authorOf(doc) !== caller.uid)
      return false;
    if (name === 'issueReports' || doc.ownerType === 'issue') return true;
    return rolesOf(caller).some(role => role === (ROLE_TO_WRITE[name] ?? role));
  }

  function read(name, id) {
    if (name === 'users') allow(token?.uid === id);
    else if (name === 'issueReports' || name === 'photos')
      allow(profileOf(token)?.active);
    else allow(rolesOf(token).length);
    return collection(name).get(id) ?? null;
  }

  function list(query) {
    allow(rolesOf(token).length);
    return runQuery(collection(query.collection).values(), query);
  }

  const office = {
    get: async (name, id) => read(name, id),
    list: async query => list(query),
    count: async query => list(query).length,

    async write(writes) {
      const now = server.now();
      const docs = writes.map(({ collection: name, id, fields }) => {
        const doc = stamped(fields, now);
        const held = collection(name).get(id);
        allow(mayWrite(token, name, doc));
        allow(!held || contentOf(held) === contentOf(doc));
        return [name, id, doc];
      });
      docs.forEach(each => server.set(...each));
    },

    async edit(name, id, decide) {
      const caller = token;
      const doc = read(name, id);
      const changes = decide(doc);
      if (!changes) return;
      await server.beforeCommit();
      if (collection(name).get(id) !== doc) {
        throw new RemoteError(
          'unreachable',
          'The office was changing this at the same time.',
        );
      }
      allow(mayWrite(caller, name, doc) && doc.status !== 'closed');
      const next = { ...doc, ...changes };
      for (const [field, patch] of Object.entries(changes)) {
        if (patch instanceof ListPatch) {
          next[field] = doc[field].with(patch.index, {
            ...doc[field][patch.index],
            ...patch.fields,
          });
        }
      }
      server.set(name, id, stamped(next, server.now()));
    },

    watch(query, onChange) {
      const watch = { query, onChange };
      server.watches.add(watch);
      return () => server.watches.delete(watch);
    },
    wakeWatches: async () => {},
  };

  return {
    officeOf: () => office,
    accounts: {
      async signIn(email, password) {
        const login = [...logins.values()].find(each => each.email === email);
        if (login?.password !== password) {
          throw new RemoteError(
            'rejected',
            'That e-mail or password is not right.',
          );
        }
        return hold(login);
      },
      async refresh() {
        if (!token)
          throw new RemoteError('signedOut', 'Your sign-in has expired.');
        return hold(logins.get(token.uid));
      },
      currentUid: async () => token?.uid ?? null,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      async signOut() {
        hold(null);
      },
    },
    async sendCrash(report) {
      allow(profileOf(token)?.active);
      server.set('crashReports', report.id, { ...report, userId: token.uid });
    },
  };
}
