import {
  selectTimer,
  startTimer,
  stopTimer,
} from '../../src/data/commands/time';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { sayRunning } from '../../src/domain/jobs/timeLog';
import { sayElapsed } from '../../src/domain/shift';
import { DAY, HOUR } from '../../src/domain/time';
import { closeShift, doPrestart, reportDefect } from '../support/work';
import { emulatorSite } from './site';

test.each([
  ['resets to 1970', () => 0, now => -now],
  ['is put right from 1970', now => -now, () => 0],
  ['jumps a day ahead', () => 0, () => DAY],
  ['jumps a day back', () => 0, () => -DAY],
])(
  'a shift and a timer can be closed and synced after the clock %s',
  async (_, before, after) => {
    const { phone, company, clock } = await emulatorSite();
    await phone.setSignal(false);
    phone.skew = before(clock.now());
    const startAt = phone.now();
    await doPrestart(phone);
    await startTimer(phone.desk(), 'job');
    phone.skew = after(clock.now());
    await phone.restart();

    expect(sayElapsed(selectOpenShift(phone.state()), phone.now())).toMatch(
      /^(Clock changed|Over 16 h)$/,
    );
    expect(sayRunning(selectTimer(phone.state()), phone.now())).not.toMatch(
      /[-−]/,
    );
    await expect(closeShift(phone, '5008')).rejects.toThrow(
      'the shift’s hours',
    );
    await expect(stopTimer(phone.desk())).rejects.toThrow('Choose a time');

    await closeShift(phone, '5008', '8');
    await stopTimer(phone.desk(), startAt + 2 * HOUR);
    await reportDefect(phone, { photos: ['jpeg'] });
    await phone.setSignal(true);
    expect(phone.queue()).toEqual([]);
    expect(await company.all('shifts')).toMatchObject([
      { startAt, endAt: startAt + 8 * HOUR, finishSmu: 5008 },
    ]);
    expect(await company.all('timeEntries')).toMatchObject([
      { startAt, minutes: 120 },
    ]);
  },
);
