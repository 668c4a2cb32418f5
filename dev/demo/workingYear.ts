import { addMinutes, startOfDay, subDays } from 'date-fns';

import type { Machine } from './fleet';
import { METER_CHANGE, OPEN_FAULTS } from './story';
import { chance, toTenths } from './variation';

export const LAST_WEEK = 7;

export type Day = {
  daysAgo: number;
  /** Zero if the machine stood. */
  hoursRun: number;
  /** Hours since new, in the evening. */
  lifeHours: number;
  startSmu: number;
  finishSmu: number;
};

/** A local time of day, in epoch milliseconds. */
export const timeOn = (now: number, daysAgo: number, hour: number): number =>
  addMinutes(
    startOfDay(subDays(now, daysAgo)),
    Math.round(hour * 60),
  ).getTime();

export const hasNewMeter = ({ id }: Machine, daysAgo: number): boolean =>
  id === METER_CHANGE.assetId && daysAgo === METER_CHANGE.daysAgo;

export const faultFound = ({ id }: Machine, daysAgo: number) =>
  OPEN_FAULTS.find(fault => fault.assetId === id && fault.daysAgo === daysAgo);

function hoursRunOn(machine: Machine, daysAgo: number): number {
  const wanted =
    daysAgo <= LAST_WEEK ||
    hasNewMeter(machine, daysAgo) ||
    chance(machine.id, daysAgo, 'wanted') < 0.65;
  return wanted && faultFound(machine, daysAgo)?.severity !== 'critical'
    ? toTenths(7.5 + 2.5 * chance(machine.id, daysAgo, 'hours'))
    : 0;
}

/** Yesterday first. Every record takes its readings from here, so they agree. */
export function workingYear(machine: Machine): Day[] {
  let morning = machine.hours;
  const days = Array.from({ length: 365 }, (_, index) => {
    const daysAgo = index + 1;
    const hoursRun = hoursRunOn(machine, daysAgo);
    const lifeHours = morning;
    morning = toTenths(lifeHours - hoursRun);
    return { daysAgo, hoursRun, lifeHours };
  });

  const change = days.find(day => hasNewMeter(machine, day.daysAgo));
  return days.map(day => {
    const onOldMeter =
      change && day.daysAgo <= change.daysAgo
        ? change.lifeHours - change.hoursRun
        : 0;
    const finishSmu = toTenths(day.lifeHours - onOldMeter);
    return { ...day, startSmu: toTenths(finishSmu - day.hoursRun), finishSmu };
  });
}
