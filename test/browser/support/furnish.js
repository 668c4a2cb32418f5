/** A company with long names, and something for every screen to show. */
import { DAY, HOUR } from '../../../src/domain/time';
import {
  asset,
  defect,
  item,
  job,
  prestartTemplate,
  sheet,
  shift,
  task,
} from '../../support/samples';

const ago = days => Date.now() - days * DAY;

export async function furnish(company, user) {
  await company.put({
    assets: [
      asset('dt12', 'DT-012', {
        name: 'Caterpillar 777G rigid haul truck with the lightweight coal body',
      }),
      asset('long', 'HIRE-WESTRAC-000417-B', { assetTypeId: 'crusher' }),
    ],
    templates: [
      prestartTemplate({
        items: [
          ...prestartTemplate().items,
          item('air', 'In the cab', 'Air pressure', {
            type: 'value',
            unit: 'kPa',
            min: 650,
            max: 850,
          }),
        ],
      }),
    ],
    jobs: [
      job('a', user.uid),
      job('b', user.uid, {
        assetId: 'long',
        type: 'INVESTIGATE INTERMITTENT TRANSMISSION OVERHEATING ON L/H HAUL ROAD',
        status: 'on_hold',
        holdNote: 'Waiting on parts',
        tasks: [task('t', 'Pressure test', 'unpublished')],
      }),
      job('s1-job', 'mele', { status: 'completed', updatedAt: ago(29) }),
    ],
    serviceSheets: [11, 14.5, 17, 21].map((mm, at) =>
      sheet(`s${at + 1}`, ago(30 * (at + 1)), mm, { smu: 4700 - 300 * at }),
    ),
    defects: [
      defect('d1', ago(3), {
        description: 'Tyres: cut in sidewall',
        prestartId: 'p',
        sourceItemId: 'tyres',
        componentId: 'brk',
        photoIds: ['gone'],
      }),
      defect('d2', ago(50), { status: 'closed', componentId: 'brk' }),
    ],
    shifts: [
      ...[4, 5, 6].map(days => shift(`r${days}`, ago(days), 5000 - 8 * days)),
      shift('open', Date.now() - HOUR, 5000, {
        status: 'open',
        endAt: undefined,
        finishSmu: undefined,
      }),
    ],
  });
}
