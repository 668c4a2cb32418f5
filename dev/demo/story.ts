/** What has happened at the quarry, apart from routine shifts and services. */
import type { Severity } from '../../src/domain/records/defect';

/** These have a year of shifts and repairs. The rest have the last week's. */
export const WITH_FULL_HISTORY = ['dt-012', 'ex-004', 'ld-003'];

export const METER_CHANGE = { assetId: 'ld-003', daysAgo: 140 };

export const STILL_RUNNING = 'dt-014';

type Report = { component: string; severity: Severity; report: string };

export type OpenFault = Report & {
  assetId: string;
  daysAgo: number;
  /** The prestart item that was failed. */
  item: string;
  status: 'open' | 'acknowledged';
};

export const OPEN_FAULTS: OpenFault[] = [
  {
    assetId: 'dt-009',
    daysAgo: 1,
    item: 'Service brake',
    component: 'BRK',
    severity: 'critical',
    status: 'acknowledged',
    report:
      'Pedal sinks and truck creeps on the brake test. Oil inside R/H front wheel.',
  },
  {
    assetId: 'dt-012',
    daysAgo: 2,
    item: 'Mirrors and cameras',
    component: 'ACC',
    severity: 'medium',
    status: 'acknowledged',
    report: 'L/H mirror bracket cracked, mirror shakes when loaded',
  },
  {
    assetId: 'ex-004',
    daysAgo: 1,
    item: 'Cylinders and hoses',
    component: 'BOOM-L',
    severity: 'medium',
    status: 'open',
    report: 'Leaking at L/H boom cylinder hose again',
  },
  {
    assetId: 'ld-003',
    daysAgo: 4,
    item: 'Air conditioning',
    component: 'HVAC',
    severity: 'medium',
    status: 'acknowledged',
    report: 'Blowing warm, compressor noisy',
  },
  {
    assetId: 'wc-002',
    daysAgo: 3,
    item: 'Spray heads and cannon',
    component: 'SPRAY',
    severity: 'medium',
    status: 'open',
    report: 'R/H rear spray will not shut off',
  },
];

/** A fault as the operator reported it, and the work order that closed it. */
export type Repair = Report & { work: string };

const repair = (
  component: string,
  severity: Severity,
  report: string,
  work: string,
): Repair => ({ component, severity, report, work });

export const EVERYDAY_REPAIRS = [
  repair(
    'ELEC',
    'low',
    'Left work light not working',
    'REPLACE L/H WORK LIGHT',
  ),
  repair('ELEC', 'low', 'RH rear light lens smashed', 'R/H REAR LIGHT U/S'),
  repair(
    'ELEC',
    'high',
    'Will not crank, only clicks',
    'NO START - C/O BATTERIES',
  ),
  repair(
    'HVAC',
    'medium',
    'Air con not cold after lunch',
    'A/C NOT COLD - REGAS',
  ),
  repair(
    'LUBE',
    'medium',
    'Auto lube alarm keeps coming on',
    'REPAIR BROKEN GREASE LINE',
  ),
  repair(
    'COOL',
    'high',
    'Running hot under load',
    'ENG OVERHEATING - WASH RAD',
  ),
  repair('CAB', 'low', 'Wiper blade split and smearing', 'REPLACE WIPER BLADE'),
  repair(
    'ACC',
    'medium',
    'Bottom step bent on right side',
    'REPAIR R/H ACCESS STEP',
  ),
  repair(
    'FUEL',
    'medium',
    'Low on power and surging',
    'LOW POWER - C/O FUEL FILTERS',
  ),
  repair(
    'ENG',
    'medium',
    'Oil weeping from rocker cover',
    'RESEAL ROCKER COVER',
  ),
];

const BOOM_HOSE = repair(
  'BOOM-L',
  'high',
  'Oil leaking from hose at left boom cylinder',
  'REPLACE HOSE L/H BOOM CYL',
);

const FLAT_STRUT = repair(
  'STRUT-LF',
  'medium',
  'LH front strut low, bottoming out on the ramp',
  'RECHARGE L/H FRONT STRUT',
);

/** By machine, then by days ago. */
export const NOTABLE_REPAIRS: Record<string, Record<number, Repair>> = {
  'dt-012': {
    251: repair(
      'TYRE',
      'high',
      'Rock cut in sidewall, right rear outer',
      'C/O POS 6 TYRE',
    ),
    163: FLAT_STRUT,
    88: FLAT_STRUT,
    47: FLAT_STRUT,
    19: { ...FLAT_STRUT, work: 'RESEAL L/H FRONT STRUT' },
  },
  'ex-004': {
    302: BOOM_HOSE,
    233: repair(
      'BKT',
      'high',
      'Lost a tooth, crusher told',
      'REPLACE NO 3 TOOTH & ADAPTOR',
    ),
    171: BOOM_HOSE,
    120: repair(
      'TRK-R',
      'medium',
      'Right track slack and slapping',
      'ADJUST RH TRACK',
    ),
    76: { ...BOOM_HOSE, work: 'BLOWN HOSE LH BOOM CYL' },
    28: { ...BOOM_HOSE, work: 'REPLACE HOSE & CLAMP L/H BOOM CYL - RUBBING' },
  },
  [METER_CHANGE.assetId]: {
    [METER_CHANGE.daysAgo + 1]: repair(
      'ELEC',
      'low',
      'Hour meter display fading, hard to read',
      'REPLACE HOUR METER',
    ),
    64: repair(
      'BKT',
      'medium',
      'Two cutting edge bolts missing',
      'REPLACE CUTTING EDGE BOLTS',
    ),
  },
};
