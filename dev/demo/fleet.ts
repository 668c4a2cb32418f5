const SHARED_COMPONENTS = {
  ENG: 'Engine',
  COOL: 'Cooling system',
  FUEL: 'Fuel system',
  ELEC: 'Electrical and lights',
  HYD: 'Hydraulic pumps and valves',
  CAB: 'Cab and controls',
  HVAC: 'Air conditioning',
  ACC: 'Ladders, rails and mirrors',
  FIRE: 'Fire suppression',
  LUBE: 'Auto lube',
};

const WHEELED_COMPONENTS = {
  TRAN: 'Transmission',
  BRK: 'Brakes',
  STR: 'Steering',
  TYRE: 'Tyres and rims',
};

const TRACKED_COMPONENTS = {
  'TRK-L': 'L/H track',
  'TRK-R': 'R/H track',
  'FD-L': 'L/H final drive',
  'FD-R': 'R/H final drive',
};

const COMPONENTS = {
  'haul-truck': {
    ...WHEELED_COMPONENTS,
    'STRUT-LF': 'L/H front strut',
    'STRUT-RF': 'R/H front strut',
    HOIST: 'Hoist cylinders',
    BODY: 'Dump body',
  },
  excavator: {
    ...TRACKED_COMPONENTS,
    'BOOM-L': 'L/H boom cylinder',
    'BOOM-R': 'R/H boom cylinder',
    SLEW: 'Slew ring and drive',
    BKT: 'Bucket and teeth',
  },
  'wheel-loader': {
    ...WHEELED_COMPONENTS,
    ARTIC: 'Articulation joint',
    LIFT: 'Lift arms and cylinders',
    BKT: 'Bucket and cutting edge',
  },
  dozer: { ...TRACKED_COMPONENTS, BLADE: 'Blade', RIP: 'Ripper' },
  'water-cart': {
    ...WHEELED_COMPONENTS,
    TANK: 'Water tank',
    PUMP: 'Water pump',
    SPRAY: 'Sprays and cannon',
  },
};

export type MachineType = keyof typeof COMPONENTS;

export const MACHINE_TYPES = Object.keys(COMPONENTS) as MachineType[];

export type Machine = {
  /** The fleet number in lower case. */
  id: string;
  name: string;
  type: MachineType;
  /** Hours run since new, as of this morning. */
  hours: number;
};

const machines = (
  type: MachineType,
  rows: [id: string, name: string, hours: number][],
): Machine[] => rows.map(([id, name, hours]) => ({ id, name, type, hours }));

export const QUARRY_FLEET = [
  ...machines('haul-truck', [
    ['dt-007', 'Cat 773F haul truck', 28_114.6],
    ['dt-008', 'Cat 773F haul truck', 26_870.2],
    ['dt-009', 'Cat 775G haul truck', 17_342.8],
    ['dt-011', 'Cat 775G haul truck', 13_088.1],
    ['dt-012', 'Cat 775G haul truck', 12_496.4],
    ['dt-014', 'Komatsu HD605-8 haul truck', 9631.5],
    ['dt-015', 'Komatsu HD605-8 haul truck', 8917.3],
    ['dt-021', 'Volvo A45G articulated truck', 5012.4],
    ['dt-022', 'Volvo A45G articulated truck', 4388.9],
  ]),
  ...machines('excavator', [
    ['ex-001', 'Hitachi ZX870-5 face excavator', 21_655.7],
    ['ex-004', 'Komatsu PC1250-11 face excavator', 14_108.3],
    ['ex-005', 'Cat 349 excavator', 7562.0],
    ['ex-006', 'Cat 336 with rock breaker', 6190.6],
    ['ex-007', 'Kobelco SK210 excavator', 2874.2],
  ]),
  ...machines('wheel-loader', [
    ['ld-002', 'Cat 988K face loader', 19_430.5],
    ['ld-003', 'Cat 980M sales loader', 15_871.9],
    ['ld-005', 'Komatsu WA500-8 sales loader', 8246.7],
    ['ld-006', 'Volvo L220H stockpile loader', 5573.1],
    ['ld-007', 'Cat 950 yard loader', 1329.8],
  ]),
  ...machines('dozer', [
    ['dz-001', 'Cat D9T dozer', 23_907.4],
    ['dz-002', 'Cat D8T dozer', 11_152.6],
    ['dz-003', 'Komatsu D155AX-8 dozer', 3641.0],
  ]),
  ...machines('water-cart', [
    ['wc-001', 'Cat 740B water cart', 18_566.3],
    ['wc-002', 'Bell B30E water cart', 7118.5],
    ['wc-003', 'Volvo A30G water cart', 2095.7],
  ]),
];

export const CONTRACTOR_FLEET = [
  ...machines('excavator', [['sb-10', 'Hitachi ZX350-7 excavator', 3120.5]]),
  ...machines('wheel-loader', [['sb-20', 'Volvo L120H loader', 6804.2]]),
];

export const componentId = (assetId: string, code: string): string =>
  `${assetId}-${code.toLowerCase()}`;

export const assetOf = (
  { id, name, type }: Machine,
  currentSmu: number,
  updatedAt: number,
) => ({
  id,
  fleetNo: id.toUpperCase(),
  name,
  assetTypeId: type,
  currentSmu,
  components: Object.entries({ ...COMPONENTS[type], ...SHARED_COMPONENTS }).map(
    ([code, name]) => ({ id: componentId(id, code), assetId: id, code, name }),
  ),
  updatedAt,
});
