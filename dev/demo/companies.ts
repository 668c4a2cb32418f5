import { COLLEAGUES } from './crew';
import {
  assetOf,
  CONTRACTOR_FLEET,
  MACHINE_TYPES,
  QUARRY_FLEET,
} from './fleet';
import type { Machine } from './fleet';
import { prestartTemplate } from './prestartChecklists';
import { together } from './records';
import type { Records } from './records';
import { SERVICES, serviceTemplate } from './serviceChecklists';
import { pastShift, runningShift } from './shifts';
import { STILL_RUNNING, WITH_FULL_HISTORY } from './story';
import { todaysJobs } from './todaysJobs';
import { LAST_WEEK, workingYear } from './workingYear';
import { isServiceDay, pastRepair, pastService } from './workshop';

function historyOf(machine: Machine, now: number): Records[] {
  const year = workingYear(machine);
  const full = WITH_FULL_HISTORY.includes(machine.id);
  const days = full ? year : year.slice(0, LAST_WEEK);
  const serviceDays = year.filter(isServiceDay).slice(0, full ? undefined : 2);
  return [
    ...days.map(day => pastShift(machine, day, now)),
    ...days.map(day => pastRepair(machine, day, now)),
    ...serviceDays.map(day => pastService(machine, day, now)),
    machine.id === STILL_RUNNING ? runningShift(machine, now) : {},
  ];
}

/** Each demo company's documents, by its id. Only the dates depend on `now`. */
export const demoCompanies = (now: number) => ({
  ironbark: {
    users: Object.values(COLLEAGUES).map(({ uid, name }) => ({
      id: uid,
      companyId: 'ironbark',
      name,
      roles: ['operator'],
      active: true,
    })),
    assets: QUARRY_FLEET.map(machine =>
      assetOf(machine, workingYear(machine)[0]!.finishSmu, now),
    ),
    templates: MACHINE_TYPES.flatMap(type => [
      prestartTemplate(type),
      ...SERVICES.map(service => serviceTemplate(type, service)),
    ]),
    ...together([
      todaysJobs(now),
      ...QUARRY_FLEET.flatMap(machine => historyOf(machine, now)),
    ]),
  },
  saltbush: {
    assets: CONTRACTOR_FLEET.map(machine =>
      assetOf(machine, machine.hours, now),
    ),
    templates: CONTRACTOR_FLEET.map(({ type }) => prestartTemplate(type)),
  },
});
