import declared from '../../firestore.indexes.json';
import { queries } from '../../src/data/downloads/queries';
import * as history from '../../src/data/history/streams';

const kinds = Object.keys(history.STREAMS);
const exportedBy = module =>
  Object.values(module).filter(each => typeof each === 'function');

const QUERIES = [
  ...exportedBy(queries).map(make => make('any', 0)),
  ...exportedBy(history).flatMap(make => kinds.map(kind => make(kind, 'any'))),
];

const isEquality = ([, operator]) => operator === '==' || operator === 'in';

/**
 * Firestore serves equalities alone, or one field alone, from its automatic
 * indexes. Equalities with a range or an order need a composite one.
 */
function compositeFor({ collection, where = [], orderBy }) {
  const equal = where.filter(isEquality).map(([field]) => `${field} asc`);
  const range = where.find(filter => !isEquality(filter));
  const sorted = orderBy ?? (range && [range[0], 'asc']);
  return equal.length && sorted
    ? [`${collection}: ${[...equal, sorted.join(' ')]}`]
    : [];
}

test('the composite indexes are exactly those that the queries need', () => {
  const listed = declared.indexes.map(
    ({ collectionGroup, queryScope, fields }) => {
      expect(queryScope).toBe('COLLECTION');
      const order = { ASCENDING: 'asc', DESCENDING: 'desc' };
      return `${collectionGroup}: ${fields.map(each => `${each.fieldPath} ${order[each.order]}`)}`;
    },
  );
  expect(listed.sort()).toEqual(
    [...new Set(QUERIES.flatMap(compositeFor))].sort(),
  );
});

test('each query ranges over and sorts by one field at most, and uses none that is unindexed', () => {
  const unindexed = declared.fieldOverrides.map(
    each => `${each.collectionGroup}.${each.fieldPath}`,
  );
  for (const { collection, where = [], orderBy } of QUERIES) {
    const clauses = [...where, ...(orderBy ? [orderBy] : [])];
    const ordered = new Set(
      clauses.filter(each => !isEquality(each)).map(([field]) => field),
    );
    expect(ordered.size).toBeLessThanOrEqual(1);
    clauses.forEach(([field]) =>
      expect(unindexed).not.toContain(`${collection}.${field}`),
    );
  }
});
