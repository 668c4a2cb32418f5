import { memoryBackend, stamped } from './memoryBackend';
import { matches } from './memoryQuery';
import { smallFleet } from './samples';

/** Works like `emulatorCompany`, with no emulators. */
export async function memoryCompany(clock, documents = smallFleet()) {
  const collections = {};
  const collection = name => (collections[name] ??= new Map());
  let micros = 0;

  const server = {
    companyId: 'quarry',
    collection,
    logins: new Map(),
    watches: new Set(),
    beforeCommit: () => company.beforeCommit(),
    now() {
      micros = Math.max(micros + 1, clock.now() * 1000);
      return micros / 1000;
    },
    set(name, id, doc) {
      const before = collection(name).get(id);
      if (doc) collection(name).set(id, doc);
      else collection(name).delete(id);
      for (const { query, onChange } of server.watches) {
        const seen = [before, doc].some(each => matches(each, query));
        if (query.collection === name && seen) queueMicrotask(onChange);
      }
    },
  };

  const update = async (name, id, fields) =>
    server.set(name, id, stamped({ ...collection(name).get(id), ...fields }));

  const company = {
    id: server.companyId,
    media: new Map(),
    /** Awaited between a transaction's read and its commit. */
    beforeCommit: () => {},
    backend: () => memoryBackend(server),

    async put(more) {
      for (const [name, docs] of Object.entries(more)) {
        docs.forEach(doc => server.set(name, doc.id, stamped(doc)));
      }
    },
    get: async (name, id) => collection(name).get(id),
    all: async name => [...collection(name).values()],
    update,
    remove: async (name, id) => server.set(name, id, undefined),
    editJob: (id, fields) =>
      update('jobs', id, { ...fields, updatedAt: server.now() }),

    async hire(roles, details) {
      const uid = `user-${server.logins.size + 1}`;
      const user = {
        companyId: company.id,
        uid,
        email: `${uid}@crew.example`,
        password: `password of ${uid}`,
        name: `Crew member ${server.logins.size + 1}`,
        active: true,
        roles,
        ...details,
      };
      server.logins.set(uid, { ...user });
      await update('users', uid, {
        id: uid,
        name: user.name,
        roles,
        active: user.active,
      });
      return user;
    },

    async setRoles({ uid }, roles) {
      server.logins.get(uid).roles = roles;
      await update('users', uid, { roles });
    },
  };
  await company.put(documents);
  return company;
}
