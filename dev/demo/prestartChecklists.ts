import type { Template } from '../../src/domain/records/template';
import { parseChecklist } from './checklist';
import type { Line } from './checklist';
import type { MachineType } from './fleet';

const WALK_AROUND = `
# Walk-around
No danger or out-of-service tags
No oil, fuel or coolant leaks
Ladders, steps and handrails
Lights and beacon
! Fire extinguisher charged and in date
`;

const WHEELS = `
Tyres free of cuts and bulges
! Wheel nuts and rims
`;

const TRACKS = `
Track tension, shoes and bolts
Rollers, idlers and sprockets
`;

const FLUIDS_AND_CAB = `
# Fluids
Engine oil level
Coolant level
Hydraulic oil level
Fuel level | % | 25..100 | 85
# Cab
! Seat belt
Windows, wipers and washers
Mirrors and cameras
Horn
Two-way radio
Air conditioning
No warning lights after start-up
! Emergency stop
`;

const DRIVING = `
# Before moving off
! Service brake
! Park brake holds
! Steering
Reversing alarm
`;

const LINES: Record<MachineType, Line[]> = {
  'haul-truck': parseChecklist(`${WALK_AROUND}${WHEELS}
Suspension struts
Body, pins and rock ejectors
Hoist cylinders and hoses
${FLUIDS_AND_CAB}${DRIVING}
Retarder
Body-up alarm
Brake air pressure | kPa | 620..860 | 790
`),
  excavator: parseChecklist(`${WALK_AROUND}${TRACKS}
Boom and stick free of cracks
Cylinders and hoses
Bucket teeth and pins
! Hitch safety pin fitted
${FLUIDS_AND_CAB}
# Before digging
! Hydraulic lockout lever
! Slew brake holds
Travel alarm
`),
  'wheel-loader': parseChecklist(`${WALK_AROUND}${WHEELS}
Articulation lock stowed
Lift arms, cylinders and hoses
Bucket and cutting edge
${FLUIDS_AND_CAB}${DRIVING}
Bucket scales zeroed
`),
  dozer: parseChecklist(`${WALK_AROUND}${TRACKS}
Blade, edges and push arms
Ripper shank and boot
${FLUIDS_AND_CAB}
# Before moving off
! Brakes and decelerator
! Steering
Reversing alarm
`),
  'water-cart': parseChecklist(`${WALK_AROUND}${WHEELS}
Tank mounts and hatch
${FLUIDS_AND_CAB}${DRIVING}
# Water system
Spray heads and cannon
Pump pressure | kPa | 350..700 | 520
`),
};

export const prestartLines = (type: MachineType): Line[] => LINES[type];

export const prestartTemplate = (type: MachineType): Template => ({
  id: `${type}-prestart`,
  assetTypeId: type,
  kind: 'prestart',
  version: 3,
  items: LINES[type].map(line => line.item),
});
