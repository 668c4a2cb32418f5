import { DAY } from '../../../src/domain/time';
import { defect, job, prestartTemplate } from '../../support/samples';

export async function assignJob(
  { world, dice },
  fitter = dice.pick(world.fitters),
) {
  const [id, type] = [world.newId(), world.words()];
  world.jobs.set(id, {
    id,
    type,
    progress: { status: 'assigned', percentComplete: 0 },
    done: new Set(),
  });
  await world.company.put({
    jobs: [
      job(id, fitter.uid, {
        type,
        assetId: dice.pick(world.assetIds),
        scheduledStart: world.clock.now(),
        updatedAt: world.startAt - DAY,
      }),
    ],
  });
}

/** Each change renames the job, which tells whether a phone has seen it. */
async function changeJob({ world, dice }) {
  const changed = dice.pick([...world.jobs.values()]);
  changed.type = world.words();
  changed.progress = {
    status: dice.pick(['assigned', 'in_progress']),
    percentComplete: dice.below(50),
  };
  changed.reassigned ||= dice.chance(0.15);
  await world.company.editJob(changed.id, {
    ...changed.progress,
    type: changed.type,
    ...(changed.reassigned && { assignedTo: 'a-contractor' }),
  });
}

async function closeDefects({ world, dice }) {
  for (const { id, status, severity } of await world.company.all('defects')) {
    if (
      status === 'closed' ||
      !dice.chance(severity === 'critical' ? 0.7 : 0.2)
    )
      continue;
    const closing = dice.chance(0.8);
    if (closing) world.closed.add(id);
    await world.company.update('defects', id, {
      status: closing ? 'closed' : 'acknowledged',
    });
  }
}

async function tagOut({ world, dice }) {
  const fields = {
    id: world.newId(),
    assetId: dice.pick(world.assetIds),
    severity: 'critical',
  };
  world.ledger.owe('defects', fields);
  await world.company.put({
    defects: [defect(fields.id, world.clock.now(), fields)],
  });
}

const publishTemplate = ({ world }) =>
  world.company.put({
    templates: [prestartTemplate({ version: ++world.templateVersion })],
  });

export async function suspend({ world, handset, dice }) {
  const user = dice.pick(handset.crew);
  user.suspended = true;
  await (dice.chance(0.5)
    ? world.company.setRoles(user, [])
    : world.company.update('users', user.uid, { active: false }));
}

export async function reinstate({ world, handset }) {
  for (const user of handset.crew.filter(each => each.suspended)) {
    user.suspended = false;
    await world.company.setRoles(user, user.roles);
    await world.company.update('users', user.uid, { active: true });
  }
}

export const OFFICE_STEPS = [
  [4, assignJob],
  [4, changeJob],
  [5, closeDefects],
  [1, tagOut],
  [1, publishTemplate],
  [6, reinstate],
];
