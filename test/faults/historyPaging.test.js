import fc from 'fast-check';

import { STREAMS } from '../../src/data/history/streams';
import { HISTORY_KINDS } from '../../src/domain/history/entry';
import { horizonOf, isWithin } from '../../src/domain/history/order';
import { HOUR } from '../../src/domain/time';
import { defect, job, sheet, shift } from '../support/samples';
import { emulatorSite, inject, memorySite, times } from './site';

const assetId = 'dt14';
const LONG_AGO = Date.UTC(2024, 0, 1);

const MAKERS = {
  job: (id, at) => job(id, 'mele', { status: 'completed', updatedAt: at }),
  sheet: (id, at) => sheet(id, at, 12),
  defect: (id, at) =>
    defect(id, at, { status: id.endsWith('7') ? 'open' : 'closed' }),
  shift: (id, at) => shift(id, at, 4000),
  prestart: (id, submittedAt) => ({
    id,
    submittedAt,
    userId: 'mele',
    templateId: 'truck-prestart',
    templateVersion: 1,
    startSmu: 4000,
    answers: [{ itemId: 'tyres', result: 'pass' }],
  }),
};

const documentsOf = records =>
  Object.fromEntries(
    HISTORY_KINDS.map(kind => [
      STREAMS[kind].collection,
      records
        .filter(each => each.kind === kind)
        .map(({ id, at }) => ({ ...MAKERS[kind](id, at), assetId })),
    ]),
  );

/** Clumps of one kind on one timestamp, with ids in no useful order. */
const clumps = fc.array(
  fc.tuple(
    fc.constantFrom(...HISTORY_KINDS),
    fc.nat(12),
    fc.constantFrom(1, 2, 5, 25, 60),
  ),
  {
    maxLength: 14,
    size: 'max',
  },
);

const recordsOf = (generated, batch) =>
  generated
    .flatMap(([kind, hour, count]) =>
      times(count, () => ({ kind, at: LONG_AGO + hour * HOUR })),
    )
    .map((record, index) => ({
      ...record,
      id: `${'aZ9_'[index % 4]}${batch}${(index * 7919) % 1000}`,
    }));

const plainSort = records =>
  records
    .toSorted((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1))
    .map(each => each.id);

/** Pages to the end. All along, what is shown is the start of the plain sort. */
async function expectPagingToEqualSort(
  { library },
  records,
  kinds,
  pagesLeft = Infinity,
) {
  const ofKinds = all => all.filter(each => kinds.includes(each.kind));
  const sorted = plainSort(ofKinds(records));
  await library.refresh(assetId);
  for (let before = -1; ; pagesLeft--) {
    const { head, entries } = await library.read(assetId, Infinity);
    const horizon = horizonOf(head.frontiers, kinds);
    const shown = ofKinds(entries)
      .filter(entry => isWithin(entry, horizon))
      .map(entry => entry.id);
    expect(shown.join()).toBe(
      (horizon ? sorted.slice(0, shown.length) : sorted).join(),
    );
    if (!horizon || !pagesLeft) return;
    expect(shown.length).toBeGreaterThan(before);
    before = shown.length;
    await library.extend(assetId, kinds, 1);
  }
}

test('paging equals a plain sort, also across a restart and records that arrive late', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(clumps),
      clumps,
      fc.subarray([...HISTORY_KINDS], { minLength: 1 }),
      fc.nat(3),
      async (early, late, kinds, pages) => {
        const [first, second] = [recordsOf(early, 'e'), recordsOf(late, 'l')];
        const { phone, company } = await memorySite();
        await company.put(documentsOf(first));
        await expectPagingToEqualSort(phone.desk(), first, kinds, pages);
        await phone.restart();
        await company.put(documentsOf(second));
        await expectPagingToEqualSort(
          phone.desk(),
          [...first, ...second],
          HISTORY_KINDS,
        );
      },
    ),
    { seed: 5, numRuns: 25 },
  ));

test('paging equals a plain sort on Firestore, with 60 of each kind on one timestamp', async () => {
  const records = recordsOf(
    HISTORY_KINDS.flatMap((kind, index) => [
      [kind, 6, 60],
      [kind, 3 * index, 9],
    ]),
    'e',
  );
  const { phone, company } = await emulatorSite();
  await company.put(documentsOf(records));
  await expectPagingToEqualSort(phone.desk(), records, HISTORY_KINDS);
});

test('the first page, and a refresh with no news, cost the same however long the history', async () => {
  const costs = [];
  for (const count of [100, 1000]) {
    const { phone, company } = await memorySite();
    await company.put(
      documentsOf(
        HISTORY_KINDS.flatMap(kind =>
          times(count, index => ({
            kind,
            id: `${index}-${kind}`,
            at: LONG_AGO + index,
          })),
        ),
      ),
    );
    let reads = 0;
    inject(phone, 'office.list', async proceed => {
      const docs = await proceed();
      reads += docs.length;
      return docs;
    });
    await phone.desk().library.refresh(assetId);
    const first = reads;
    await phone.desk().library.refresh(assetId);
    costs.push([first, reads - first]);
  }
  expect(costs).toEqual([
    [185, 50],
    [185, 50],
  ]);
});
