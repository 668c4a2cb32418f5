import { DAY } from '../../../src/domain/time';
import { suspend } from './office';

export async function signIn(
  { handset, phone, dice },
  user = dice.pick(handset.crew),
) {
  user.hasLeft = false;
  const { companyId, email, password } = user;
  await handset.wait(
    phone.runtime.signIn({ company: companyId, email, password }),
  );
}

function killSoon({ handset, dice }) {
  handset.fuse = {
    calls: dice.below(dice.pick([6, 15, 40])),
    after: dice.chance(0.5),
  };
}

const loseSignal = ({ phone }) => phone.setSignal(false);

function loseSignalUnreported({ phone }) {
  phone.inRange = false;
}

function deadenLink({ handset }) {
  handset.deadLink = true;
}

function weakenLink({ handset, phone, dice }) {
  Object.assign(handset, {
    deadLink: false,
    badLuck: dice.pick([0.1, 0.25, 0.5]),
  });
  return phone.setSignal(true);
}

function fillDisk({ handset }) {
  handset.diskFull = true;
}

function slowDisk({ handset }) {
  handset.slowDisk = true;
}

function jumpClock({ world, phone, dice }) {
  phone.skew = dice.pick([DAY, -DAY, 40 * DAY, -world.clock.now(), 0]);
}

function updateApp({ phone }) {
  phone.kill();
  phone.files.wipeCache();
  phone.files.moveDocuments();
}

const expireSignIn = ({ phone }) => phone.expireSignIn();

export async function recover({ handset, phone, dice }) {
  Object.assign(handset, { badLuck: 0, deadLink: false, diskFull: false });
  phone.inRange = true;
  if (dice.chance(0.7)) await phone.setSignal(true);
}

/** Each of these counts as one fault. */
export const FAULT_STEPS = [
  [5, loseSignal],
  [1, loseSignalUnreported],
  [2, deadenLink],
  [1, fillDisk],
  [2, jumpClock],
  [1, updateApp],
  [3, expireSignIn],
  [1, suspend],
];

/** These set the scene for faults, which count as they strike. */
export const WEATHER_STEPS = [
  [10, killSoon],
  [7, weakenLink],
  [1, slowDisk],
  [7, recover],
];
