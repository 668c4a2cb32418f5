const compare = (a, b) => (a < b ? -1 : Number(a > b));

const OPERATORS = {
  '==': (held, value) => held === value,
  '!=': (held, value) => held !== undefined && held !== value,
  in: (held, values) => values.includes(held),
  '>': (held, value) => typeof held === 'number' && held > value,
  '>=': (held, value) => typeof held === 'number' && held >= value,
  '<': (held, value) => typeof held === 'number' && held < value,
  '<=': (held, value) => typeof held === 'number' && held <= value,
};

export const matches = (doc, { where = [] }) =>
  doc !== undefined &&
  where.every(([field, operator, value]) =>
    OPERATORS[operator](doc[field], value),
  );

/** Answers an `OfficeQuery` as Firestore does. */
export function runQuery(docs, query) {
  const [field = 'id', direction] = query.orderBy ?? [];
  const sign = direction === 'desc' ? -1 : 1;
  const order = (a, b) =>
    sign * (compare(a[field], b[field]) || compare(a.id, b.id));
  const cursor = query.after && {
    [field]: query.after.value,
    id: query.after.id,
  };
  return [...docs]
    .filter(doc => matches(doc, query) && doc[field] !== undefined)
    .filter(doc => !cursor || order(doc, cursor) > 0)
    .sort(order)
    .slice(0, query.limit);
}
