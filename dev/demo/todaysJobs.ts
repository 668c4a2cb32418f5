import { subMinutes } from 'date-fns';

import type { Job } from '../../src/domain/records/job';
import { DEMO_LOGINS } from './logins';
import { sentBy } from './records';
import type { Records } from './records';
import { timeOn } from './workingYear';

const { fitter, bothRoles } = DEMO_LOGINS;

type Order = Pick<
  Job,
  'id' | 'assetId' | 'type' | 'priority' | 'scheduledStart'
> &
  Partial<Omit<Job, 'tasks'>> & {
    tasks: [title: string, templateId?: string][];
  };

function workOrders(now: number): Order[] {
  const earlierToday = Math.max(
    timeOn(now, 0, 0),
    subMinutes(now, 40).getTime(),
  );
  return [
    {
      id: 'wo-4817',
      assetId: 'dt-009',
      type: 'BREAKDOWN - NO SERVICE BRAKE',
      priority: 1,
      scheduledStart: timeOn(now, 0, 6),
      tasks: [['RESEAL R/H FRONT CALIPER'], ['BLEED & TEST BRAKES']],
    },
    {
      id: 'wo-4802',
      assetId: 'dt-012',
      type: '500 HR SERVICE',
      priority: 2,
      scheduledStart: timeOn(now, 0, 8.5),
      tasks: [
        ['TAKE OIL SAMPLES', 'haul-truck-oil-samples'],
        ['500 HR MECHANICAL SERVICE', 'haul-truck-500h'],
        ['REPLACE L/H MIRROR BRACKET'],
      ],
    },
    {
      id: 'wo-4815',
      assetId: 'ex-004',
      type: 'OIL LEAK L/H BOOM CYL',
      priority: 2,
      scheduledStart: timeOn(now, 1, 17.5),
      status: 'in_progress',
      percentComplete: 25,
      tasks: [
        ['REPLACE HOSE L/H BOOM CYL'],
        ['REROUTE HOSE CLEAR OF BOOM FOOT'],
      ],
    },
    {
      id: 'wo-4796',
      assetId: 'ld-003',
      type: 'A/C NOT COLD',
      priority: 3,
      scheduledStart: timeOn(now, 3, 17.5),
      status: 'on_hold',
      percentComplete: 50,
      holdNote: 'Compressor seized. New one on order.',
      tasks: [['C/O A/C COMPRESSOR & DRIER']],
    },
    {
      id: 'wo-4811',
      assetId: 'dz-002',
      type: 'REPLACE RIPPER BOOT',
      priority: 4,
      scheduledStart: subMinutes(earlierToday, 30).getTime(),
      status: 'completed',
      percentComplete: 100,
      completedAt: earlierToday,
      updatedAt: earlierToday,
      tasks: [['REPLACE RIPPER BOOT & PIN']],
    },
    {
      id: 'wo-4820',
      assetId: 'ex-001',
      type: 'RESAMPLE - HIGH IRON R/H FINAL DRIVE',
      priority: 5,
      scheduledStart: timeOn(now, -3, 7),
      tasks: [['TAKE OIL SAMPLES', 'excavator-oil-samples']],
    },
    {
      id: 'wo-4808',
      assetId: 'ld-005',
      assignedTo: bothRoles.uid,
      type: '250 HR SERVICE',
      priority: 3,
      scheduledStart: timeOn(now, 0, 13),
      tasks: [['250 HR MECHANICAL SERVICE', 'wheel-loader-250h']],
    },
    {
      id: 'wo-4813',
      assetId: 'wc-002',
      assignedTo: bothRoles.uid,
      type: 'R/H REAR SPRAY STUCK ON',
      priority: 4,
      scheduledStart: timeOn(now, 0, 10),
      tasks: [['FIT KIT TO R/H REAR SPRAY VALVE']],
    },
  ];
}

export function todaysJobs(now: number): Records {
  const hoursLogged = (jobId: string, daysAgo: number, minutes: number) => {
    const endAt = timeOn(now, daysAgo, 17.5 + minutes / 60);
    return {
      id: `time-${jobId}`,
      jobId,
      startAt: timeOn(now, daysAgo, 17.5),
      endAt,
      minutes,
      source: 'timer' as const,
      ...sentBy(fitter, endAt),
    };
  };

  return {
    jobs: workOrders(now).map(order => ({
      assignedTo: fitter.uid,
      status: 'assigned',
      percentComplete: 0,
      updatedAt: timeOn(now, 1, 19),
      ...order,
      tasks: order.tasks.map(([title, templateId], index) => ({
        id: `${order.id}-${index + 1}`,
        jobId: order.id,
        title,
        templateId,
        status: order.status === 'completed' ? 'done' : 'todo',
      })),
    })),
    timeEntries: [hoursLogged('wo-4815', 1, 45), hoursLogged('wo-4796', 3, 80)],
  };
}
