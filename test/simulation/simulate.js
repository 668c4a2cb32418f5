import fc from 'fast-check';

import { selectRoles } from '../../src/data/selectors/session';
import { selectSyncMarks } from '../../src/data/selectors/sync';
import { DAY, MINUTE } from '../../src/domain/time';
import { memoryCompany } from '../support/memoryCompany';
import { checkHandset } from './checks';
import { diceOf } from './dice';
import { Interrupted, LATEST_ARRIVAL } from './handset';
import { emptyTally } from './ledger';
import { reckon } from './reckoning';
import { CREW_STEPS } from './steps/crew';
import { FAULT_STEPS, signIn, WEATHER_STEPS } from './steps/faults';
import { FITTER_STEPS } from './steps/fitter';
import { OFFICE_STEPS } from './steps/office';
import { OPERATOR_STEPS } from './steps/operator';
import { openWorld, PHONES } from './world';

const DAYS_A_WEEK = 5;

/** As on the screens, work needs its role and a finished first download. */
const mayWork =
  role =>
  ({ phone }) =>
    selectSyncMarks(phone.state()).downloaded &&
    selectRoles(phone.state()).some(held => held === (role ?? held));

const STEPS = new Map(
  [
    [OPERATOR_STEPS, { allowed: mayWork('operator') }],
    [FITTER_STEPS, { allowed: mayWork('fitter') }],
    [CREW_STEPS, { allowed: mayWork() }],
    [FAULT_STEPS, { isFault: true }],
    [[...OFFICE_STEPS, ...WEATHER_STEPS]],
  ].flatMap(([steps, traits]) =>
    steps.map(([weight, take]) => [take.name, { weight, take, ...traits }]),
  ),
);

const seeds = fc.noShrink(fc.nat());
const steps = fc.tuple(
  fc.oneof(
    ...[...STEPS].map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  fc.nat(PHONES - 1),
  seeds,
  // How long until the next step.
  fc.constantFrom(
    0,
    0,
    100,
    300,
    1000,
    3000,
    10_000,
    40_000,
    2 * MINUTE,
    12 * MINUTE,
  ),
);
const days = fc.array(fc.noShrink(steps), { maxLength: 80, size: 'max' });
const weeks = fc.noBias(
  fc.tuple(
    seeds,
    fc.array(days, { minLength: DAYS_A_WEEK, maxLength: DAYS_A_WEEK }),
  ),
);

/** Opens the app, and answers it if it asks for a password. */
async function pickUp(scene) {
  const { handset, phone, dice } = scene;
  if (!phone.isRunning()) await handset.wait(phone.launch());
  const asked = ['signIn', 'inactive'].includes(phone.state().status.link);
  if (!phone.desk() || (asked && dice.chance(0.4))) await signIn(scene);
}

async function takeStep(world, [name, phoneNumber, seed, pause]) {
  const handset = world.handsets[phoneNumber];
  const scene = { world, handset, phone: handset.phone, dice: diceOf(seed) };
  const { take, allowed, isFault } = STEPS.get(name);
  if (isFault) world.tally.faults += 1;
  try {
    if (allowed) await pickUp(scene);
    if (!allowed || allowed(scene))
      await take({ ...scene, user: handset.user() });
  } catch (error) {
    if (!(error instanceof Interrupted)) throw error;
  }
  await world.clock.advance(pause);
  world.handsets.forEach(each => checkHandset(world, each));
}

async function liveWeek(setting, [seed, week]) {
  const world = await openWorld(setting, seed);
  const { clock, luck, handsets } = world;
  const switchOff = () => handsets.forEach(each => each.phone.kill());
  let calm = false;
  handsets[0].fuse = setting.fuse;
  world.company.beforeCommit = () =>
    clock.sleep(luck.below(!calm && luck.chance(0.1) ? LATEST_ARRIVAL : 400));
  try {
    for (const [number, day] of week.entries()) {
      if (number) {
        switchOff();
        await clock.advance(world.startAt + number * DAY - clock.now());
      }
      for (const step of day) await takeStep(world, step);
    }
    calm = true;
    await reckon(world);
  } finally {
    switchOff();
    setting.tally.days += week.length;
    setting.tally.records += world.ledger.size();
  }
}

const IN_MEMORY = {
  openCompany: memoryCompany,
  startAt: Date.UTC(2026, 2, 2, 6),
};

/**
 * Lives through random weeks, each in a company of its own, and stops at the
 * first that breaks a promise. `breach` then gives its fewest steps that do.
 */
export async function simulate({
  seed,
  days: wanted,
  backEnd = IN_MEMORY,
  shrink = true,
}) {
  const tally = emptyTally();
  let atBreach;
  const result = await fc.check(
    fc.asyncProperty(weeks, week =>
      liveWeek({ ...backEnd, tally }, week).catch(error => {
        atBreach ??= { ...tally, ...error.counts };
        throw error;
      }),
    ),
    { seed, numRuns: Math.ceil(wanted / DAYS_A_WEEK), endOnFailure: !shrink },
  );
  return result.failed
    ? {
        ...atBreach,
        breach: `${result.errorInstance?.stack}\n${fc.defaultReportMessage(result)}`,
      }
    : tally;
}

const EVERY_KIND_OF_WORK = `
  doPrestart correctStart doSheet switchTimer markProgress
  loseSignal doPrestart reportDefect logTime editUnsent editUnsent removeUnsent
  reportIssue switchTimer recover syncNow closeShift signOut reportDefect`;

/** Lives one day again and again, killed before and after each write and call in turn. */
export async function killAtEveryPoint({ seed }) {
  const tally = emptyTally();
  const dice = diceOf(seed);
  const day = EVERY_KIND_OF_WORK.trim()
    .split(/\s+/)
    .map(name => [name, 0, dice.below(2 ** 31), 10_000]);
  for (let point = 0; ; point++) {
    const fuse = { calls: Math.floor(point / 2), after: point % 2 === 1 };
    try {
      await liveWeek({ ...IN_MEMORY, tally, fuse }, [seed, [day]]);
    } catch (error) {
      return {
        ...tally,
        ...error.counts,
        breach: `At point ${point}: ${error.stack}`,
      };
    }
    if (fuse.calls >= 0) return tally;
  }
}
