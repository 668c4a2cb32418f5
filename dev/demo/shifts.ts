import { subHours } from 'date-fns';

import type { Prestart } from '../../src/domain/records/prestart';
import type { Shift } from '../../src/domain/records/shift';
import { asked, itemId } from './checklist';
import { COLLEAGUES } from './crew';
import type { Person } from './crew';
import { componentId } from './fleet';
import type { Machine } from './fleet';
import { DEMO_LOGINS } from './logins';
import { prestartLines, prestartTemplate } from './prestartChecklists';
import { raisedBy, sentBy } from './records';
import type { Records } from './records';
import type { OpenFault } from './story';
import { chance, oneOf } from './variation';
import { faultFound, hasNewMeter, timeOn } from './workingYear';
import type { Day } from './workingYear';

/** The machines that the demo operator drives in turn, a day each. */
const OPERATOR_ROSTER = ['dt-011', 'dt-012', 'wc-001'];

type Start = {
  daysAgo: number;
  operator: Person;
  at: number;
  smu: number;
  fault?: OpenFault;
};

function startShift(
  machine: Machine,
  { daysAgo, operator, at, smu, fault }: Start,
): { prestart: Prestart; shift: Shift } {
  const id = `prestart-${machine.id}-${daysAgo}`;
  const template = prestartTemplate(machine.type);
  const shared = {
    assetId: machine.id,
    startSmu: smu,
    ...(hasNewMeter(machine, daysAgo) && { lowSmuReason: 'Meter replaced' }),
    ...sentBy(operator, at),
  };
  return {
    prestart: {
      ...shared,
      id,
      templateId: template.id,
      templateVersion: template.version,
      submittedAt: at,
      answers: prestartLines(machine.type).map(line => ({
        ...asked(line, id),
        ...(line.item.text === fault?.item
          ? { result: 'fail', comment: fault.report }
          : { result: 'pass' }),
        photoIds: [],
      })),
    },
    shift: {
      ...shared,
      id: `shift-${machine.id}-${daysAgo}`,
      prestartId: id,
      status: 'open',
      startAt: at,
    },
  };
}

/** A past day's prestart, with its shift and any defect that it raised. */
export function pastShift(machine: Machine, day: Day, now: number): Records {
  const { daysAgo, hoursRun, startSmu: smu, finishSmu } = day;
  const fault = faultFound(machine, daysAgo);
  if (hoursRun === 0 && !fault) return {};

  const operator =
    OPERATOR_ROSTER[daysAgo % OPERATOR_ROSTER.length] === machine.id
      ? DEMO_LOGINS.operator
      : oneOf(Object.values(COLLEAGUES), machine.id, daysAgo);
  const hour = 6 + chance(machine.id, daysAgo, 'start') / 2;
  const at = timeOn(now, daysAgo, hour);
  const endAt = timeOn(now, daysAgo, hour + hoursRun + 0.75);
  const { prestart, shift } = startShift(machine, {
    daysAgo,
    operator,
    at,
    smu,
    fault,
  });

  return {
    prestarts: [prestart],
    shifts:
      hoursRun > 0
        ? [{ ...shift, status: 'closed', endAt, finishSmu, syncedAt: endAt }]
        : [],
    defects: fault && [
      {
        id: `defect-${prestart.id}`,
        assetId: machine.id,
        prestartId: prestart.id,
        sourceItemId: itemId(fault.item),
        componentId: componentId(machine.id, fault.component),
        description: `${fault.item}: ${fault.report}`,
        severity: fault.severity,
        status: fault.status,
        ...raisedBy(operator, at),
      },
    ],
  };
}

export function runningShift(machine: Machine, now: number): Records {
  const { prestart, shift } = startShift(machine, {
    daysAgo: 0,
    operator: COLLEAGUES.sione,
    at: subHours(now, 3).getTime(),
    smu: machine.hours,
  });
  return { prestarts: [prestart], shifts: [shift] };
}
