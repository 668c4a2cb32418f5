const COLLECTIONS = [
  'photos',
  'prestarts',
  'shifts',
  'defects',
  'serviceSheets',
  'timeEntries',
  'issueReports',
];

export const emptyTally = () => ({
  days: 0,
  records: 0,
  faults: 0,
  lost: 0,
  doubled: 0,
});

class Breach extends Error {
  constructor(message, counts) {
    super(message);
    this.counts = counts;
  }
}

export function insist(condition, message) {
  if (!condition) throw new Breach(message);
}

/** Names a record by what it is, so that a copy under a new id is a double. */
function keyOf(collection, doc) {
  const identity = doc.prestartId
    ? [doc.prestartId, doc.sourceItemId]
    : [doc.id];
  return [collection, ...identity].join('/');
}

/** Whether `found` has every value in `wanted`, and lists of the same length. */
export function holds(found, wanted) {
  if (typeof wanted !== 'object') return found === wanted;
  return (
    found?.length === wanted.length &&
    Object.entries(wanted).every(([field, value]) =>
      holds(found?.[field], value),
    )
  );
}

/**
 * What the office should end up with, going by what was typed. A record is
 * `owed`; `barred`, once its author withdrew it; or `open`, if they discarded
 * it when it was already on its way.
 */
export function createLedger() {
  const entries = new Map();
  return {
    get: (collection, doc) => entries.get(keyOf(collection, doc)),
    owe(collection, fields) {
      entries.set(keyOf(collection, fields), { standing: 'owed', fields });
    },
    size: () => entries.size,

    async audit(company) {
      const copies = new Map();
      for (const collection of COLLECTIONS) {
        for (const doc of await company.all(collection)) {
          const key = keyOf(collection, doc);
          copies.set(key, [...(copies.get(key) ?? []), doc]);
        }
      }
      const found = { lost: [], doubled: [], 'sent though withdrawn': [] };
      for (const [key, docs] of copies) {
        if (docs.length > 1 || !entries.has(key)) found.doubled.push(key);
      }
      for (const [key, { standing, fields }] of entries) {
        const [doc] = copies.get(key) ?? [];
        if (doc && standing === 'barred')
          found['sent though withdrawn'].push(key);
        else if (doc ? !holds(doc, fields) : standing === 'owed') {
          found.lost.push({ saved: fields, atTheOffice: doc ?? null });
        }
      }
      if (Object.values(found).flat().length) {
        throw new Breach(JSON.stringify(found), {
          lost: found.lost.length,
          doubled: found.doubled.length,
        });
      }
    },
  };
}
