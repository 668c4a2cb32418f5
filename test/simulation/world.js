import { DAY, MINUTE } from '../../src/domain/time';
import { fakeClock } from '../support/clocks';
import { smallFleet } from '../support/samples';
import { diceOf } from './dice';
import { createHandset } from './handset';
import { createLedger } from './ledger';
import { assignJob } from './steps/office';

const BOTH = ['operator', 'fitter'];

/** The roles of the two people who share each phone. */
const CREWS = [
  [BOTH, ['operator']],
  [BOTH, ['fitter']],
];

export const PHONES = CREWS.length;

/** A company, its phones, and what the simulation knows to be true of them. */
export async function openWorld({ openCompany, startAt, tally }, seed) {
  const clock = fakeClock({ startAt });
  const { assets, templates } = smallFleet();
  const company = await openCompany(clock, {
    assets: assets.map(asset => ({ ...asset, updatedAt: startAt - DAY })),
    templates,
  });
  let ids = 0;
  let phrases = 0;

  const world = {
    clock,
    company,
    startAt,
    tally,
    luck: diceOf(seed),
    ledger: createLedger(),
    assetIds: assets.map(asset => asset.id),
    templateVersion: 1,
    handsets: [],
    fitters: [],
    /** By id, how each job should end up. */
    jobs: new Map(),
    /** The ids of the defects that the office has closed. */
    closed: new Set(),
    /** By record id, how the back end refuses it for now. */
    rejecting: new Map(),
    everRejected: new Set(),
    newId: () => `id-${++ids}`,
    nextId: () => `id-${ids + 1}`,
    words: () => `Entry number ${++phrases} 🔧`,
  };

  for (const roleSets of CREWS) {
    const crew = [];
    for (const roles of roleSets) {
      crew.push({ ...(await company.hire(roles)), drafts: new Map() });
    }
    for (const fitter of crew.filter(user => user.roles.includes('fitter'))) {
      world.fitters.push(fitter);
      await assignJob({ world, dice: world.luck }, fitter);
    }
    const handset = createHandset(world, crew);
    world.handsets.push(handset);
    await handset.phone.restart();
    await handset.phone.signIn(crew[0]);
  }
  await clock.advance(MINUTE);
  return world;
}
