import type { Template } from '../../src/domain/records/template';
import { parseChecklist } from './checklist';
import type { Line } from './checklist';
import type { MachineType } from './fleet';

const OPENING = `
# Preparation
Wash down and park on level ground
! Isolate, lock out and test for dead
! Release stored hydraulic pressure
Review open defects
Download and clear fault codes
# Engine
Drain engine oil
Replace engine oil filters
Cut open old filter and check for metal
Refill engine oil with 15W-40
Inspect drive belts and tensioner
Clean precleaner and dust valves
Air filter restriction | kPa | ..6.2 | 3.4
Inspect exhaust, turbo and lagging
+ Replace primary air filters
+ Clean crankcase breather
+ Inspect engine mounts
+ Check intake hoses and clamps
# Fuel
Drain water separator
Inspect fuel lines for rubbing
Check fast-fill receiver and cap
+ Replace primary fuel filter
+ Replace secondary fuel filters
+ Drain tank sediment
+ Replace fuel tank breather
# Cooling
Check coolant level
Blow out radiator and cooler cores
Inspect fan, guards and hoses
Coolant freeze point | °C | -45..-30 | -37
+ Coolant pH | pH | 7.5..9.5 | 8.4
+ Radiator cap opening pressure | kPa | 90..115 | 103
# Electrical
Clean and tighten battery terminals
Battery voltage at rest | V | 24.4..26 | 25.3
! Test battery isolator
Check all lights and beacon
+ Inspect harnesses for rubbing
+ Check starter and alternator connections
# Hydraulics
Check hydraulic oil level
Inspect hoses, clamps and burst sleeves
Inspect cylinder rods and seals
+ Replace hydraulic return filter
+ Replace pilot filter
+ Replace hydraulic tank breather
`;

const WHEELED = `
# Drive train
Check transmission oil level
Check differential and final drive levels
Inspect drive shafts and uni joints
+ Replace transmission filter
+ Clean transmission magnetic screen
+ Clean axle breathers
+ Converter stall speed | rpm | 1750..1950 | 1850
# Brakes and steering
! Service brake holding test
! Park brake holding test
! Secondary steering test
L/H front brake pad thickness | mm | 6.. | 19 to 6.2
R/H front brake pad thickness | mm | 6.. | 19 to 10.8
Inspect steering linkage and ball joints
+ Brake accumulator precharge | kPa | 5200..5850 | 5520
+ Steering lock to lock | s | ..6 | 4.6
# Tyres
L/H front tyre pressure | kPa | 620..760 | 690
R/H front tyre pressure | kPa | 620..760 | 690
L/H front tread depth | mm | 15.. | 68 to 27
R/H front tread depth | mm | 15.. | 68 to 31
! Check wheel nut torque
+ Inspect rims and lock rings
`;

const TRACKED = `
# Undercarriage
L/H track sag | mm | 40..70 | 55
R/H track sag | mm | 40..70 | 55
L/H grouser height | mm | 25.. | 52 to 29
R/H grouser height | mm | 25.. | 52 to 33
Check shoe bolts
Inspect rollers and idlers for leaks
Inspect sprocket teeth
Clean out track frames
+ L/H pitch over four links | mm | ..1135 | 1120 to 1133
+ R/H pitch over four links | mm | ..1135 | 1120 to 1130
+ Inspect track guards
# Final drives
Check L/H final drive oil level
Check R/H final drive oil level
Inspect duo-cone seals for leaks
+ Inspect final drive magnetic plugs
`;

const CLOSING = `
# Cab and safety
! Inspect seat belt and its date
! Inspect ROPS and mounting bolts
! Test emergency stops
Fire suppression pressure | kPa | 1250..1500 | 1370
Check extinguisher gauge and tag
Test horn and alarms
Check glass, mirrors and cameras
Check wipers and fill washer bottle
Inspect ladders and handrails
Clean cab fresh air filter
+ Replace cab recirculation filter
+ Cab pressure | Pa | 50..200 | 95
+ Vent temperature | °C | ..10 | 6.5
# Lubrication
Fill auto lube reservoir
Confirm grease at every point
+ Grease fan hub and door hinges
# Run-up
Refit guards and remove locks
Run to temperature and check for leaks
Engine oil pressure at high idle | kPa | 275..600 | 455 to 395
Charging voltage | V | 27..29 | 28
Recheck all levels
Fit service sticker
`;

const BY_TYPE: Record<MachineType, string> = {
  'haul-truck': `${WHEELED}
# Frame and body
L/H front strut height | mm | 180..230 | 208
R/H front strut height | mm | 180..230 | 208
Inspect body pads and pivot pins
! Inspect body-up retaining cable
+ Body raise time | s | 8..12 | 9.5
+ Inspect frame and A-frame for cracks
+ Floor liner thickness | mm | 8.. | 16 to 11.5
`,
  excavator: `${TRACKED}
# Slew and front end
Check slew drive oil level
Inspect boom and stick for cracks
Inspect teeth, adaptors and shrouds
Boom drift in five minutes | mm | ..25 | 7 to 24
Bucket pin clearance | mm | ..3 | 0.6 to 2.4
+ Slew bearing play | mm | ..4 | 1.4 to 2.3
+ Check slew ring bolt torque
+ Main relief pressure | MPa | 30.5..33 | 31.8
`,
  'wheel-loader': `${WHEELED}
# Linkage and bucket
Inspect lift arms for cracks
Cutting edge remaining | mm | 20.. | 85 to 32
Check cutting edge bolts
+ Articulation bearing play | mm | ..1.5 | 0.3 to 0.9
+ Lift time | s | 5..8 | 6.4
`,
  dozer: `${TRACKED}
# Blade and ripper
Cutting edge remaining | mm | 20.. | 95 to 38
Inspect push arm trunnions
Inspect ripper boot and shank guard
Check pivot shaft oil level
+ Equaliser bar end play | mm | ..1.5 | 0.4 to 1.1
+ Replace power train filter
`,
  'water-cart': `${WHEELED}
# Water system
Clean suction strainer
Inspect tank mounts
Spray pressure | kPa | 350..700 | 560 to 470
+ Inspect pump coupling and gland
+ Inspect tank baffles from the hatch
`,
};

const OIL_SAMPLES = `
# Before sampling
Run to operating temperature
Oil temperature | °C | 60..100 | 82
# Samples
Engine oil sample
Hydraulic oil sample
L/H final drive sample
R/H final drive sample
Coolant sample
Label bottles with fleet number and SMU
`;

export const SERVICES = ['250h', '500h', 'oil-samples'] as const;
export type Service = (typeof SERVICES)[number];

export const serviceLines = (type: MachineType, service: Service): Line[] =>
  parseChecklist(
    service === 'oil-samples' ? OIL_SAMPLES : OPENING + BY_TYPE[type] + CLOSING,
  ).filter(line => service === '500h' || !line.majorOnly);

export const serviceTemplate = (
  type: MachineType,
  service: Service,
): Template => ({
  id: `${type}-${service}`,
  assetTypeId: type,
  kind: 'service',
  version: 2,
  items: serviceLines(type, service).map(line => line.item),
});
