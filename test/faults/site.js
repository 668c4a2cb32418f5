import { fakeClock } from '../support/clocks';
import { headlessPhone, noSignal } from '../support/headlessPhone';
import { memoryCompany } from '../support/memoryCompany';
import { startProxy } from '../support/proxy';
import { job } from '../support/samples';

export const BOTH_ROLES = ['operator', 'fitter'];
export const SECOND = 1000;

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

async function openSite({ clock, company, proxy }, documents = {}) {
  const user = await company.hire(BOTH_ROLES);
  await company.put({ jobs: [job('job', user.uid)] });
  await company.put(documents);

  async function phoneOf(holder) {
    const phone = headlessPhone({ company, clock, proxy });
    cleanUps.push(phone.kill);
    await phone.restart();
    await phone.signIn(holder);
    return phone;
  }
  return { clock, company, proxy, user, phoneOf, phone: await phoneOf(user) };
}

/** A company in memory, and a phone signed in with both roles and one job. */
export async function memorySite(documents) {
  const clock = fakeClock();
  return openSite({ clock, company: await memoryCompany(clock) }, documents);
}

/** The same on the emulators, behind a proxy. */
export async function emulatorSite(documents) {
  // Loaded here, so that suites in memory are spared the Firebase SDKs.
  const { emulatorCompany } = require('../support/emulatorCompany');
  const proxy = await startProxy();
  cleanUps.push(proxy.close);
  const clock = fakeClock({ held: proxy.held });
  return openSite(
    { clock, proxy, company: await emulatorCompany() },
    documents,
  );
}

/**
 * Hands the phone's calls of this name to `fault(proceed, ...args)`, until
 * the returned function is called.
 */
export function inject(phone, name, fault) {
  const inner = phone.intercept;
  let active = true;
  phone.intercept = (call, proceed) =>
    active && call.name === name
      ? fault(() => inner(call, proceed), ...call.args)
      : inner(call, proceed);
  return () => (active = false);
}

export function injectOnce(phone, name, fault, applies = () => true) {
  const mend = inject(phone, name, (proceed, ...args) => {
    if (!applies(...args)) return proceed();
    mend();
    return fault(proceed, ...args);
  });
}

/** A list that grows by `pick(...args)` at each call of this name. */
export function logOf(phone, name, pick = first => first) {
  const log = [];
  inject(phone, name, (proceed, ...args) => {
    log.push(pick(...args));
    return proceed();
  });
  return log;
}

/** The seconds from now at which each call of this name is made. */
export function timesOf(phone, name) {
  const from = phone.clock.now();
  return logOf(phone, name, () => (phone.clock.now() - from) / SECOND);
}

export const loseReply = proceed => proceed().then(noSignal);

export const replyAfter = (clock, ms) => proceed =>
  proceed().finally(() => clock.sleep(ms));

export const diskFull = () => Promise.reject(new Error('Disk full'));

/** Gives the proxy's next commit this fate. */
export function nextCommit(proxy, fate) {
  proxy.fate = path => {
    if (!path.includes(':commit')) return 'pass';
    proxy.fate = () => 'pass';
    return fate;
  };
}

export const idsOf = rows => rows.map(row => row.id ?? row.record.id);

/** Every stored string, by database and key. */
export const diskOf = phone =>
  Object.fromEntries(
    Object.entries(phone.databases).flatMap(([name, rows]) =>
      [...rows].map(([key, value]) => [`${name}:${key}`, value]),
    ),
  );

export const times = (length, make) =>
  Array.from({ length }, (_, index) => make(index));

export async function inTurn(length, act) {
  const results = [];
  while (results.length < length) results.push(await act(results.length));
  return results;
}
