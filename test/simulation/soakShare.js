/** One process's share of the soak. */
import { emulatorCompany } from '../support/emulatorCompany';
import { killAtEveryPoint, simulate } from './simulate';

const WAYS = {
  'in memory': simulate,
  'killed at each point in turn': killAtEveryPoint,
  'on the emulators': share =>
    simulate({
      ...share,
      shrink: false,
      backEnd: {
        openCompany: (_, documents) => emulatorCompany(documents),
        startAt: Date.now(),
      },
    }),
};

const share = JSON.parse(process.argv[2]);
process.on('disconnect', () => process.exit());
WAYS[share.how](share).then(result =>
  process.send(result, () => process.disconnect()),
);
