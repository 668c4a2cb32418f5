/** Small office documents, with datetimes as epoch milliseconds. */
import { DAY, HOUR } from '../../src/domain/time';

export const asset = (id, fleetNo, fields) => ({
  id,
  fleetNo,
  name: 'Cat 777 haul truck',
  assetTypeId: 'truck',
  currentSmu: 5000,
  components: [
    { id: 'eng', assetId: id, code: '1000', name: 'Engine' },
    { id: 'brk', assetId: id, code: '4250', name: 'Brakes' },
  ],
  updatedAt: Date.now() - 2 * DAY,
  ...fields,
});

export const item = (id, section, text, fields) => ({
  id,
  section,
  text,
  type: 'passfail',
  critical: false,
  ...fields,
});

export const prestartTemplate = fields => ({
  id: 'truck-prestart',
  assetTypeId: 'truck',
  kind: 'prestart',
  version: 1,
  items: [
    item('tyres', 'Walk-around', 'Tyres'),
    item('hoses', 'Walk-around', 'Hoses'),
    item('brakes', 'In the cab', 'Park brake', { critical: true }),
  ],
  ...fields,
});

export const PAD = {
  section: 'Brakes',
  text: 'Pad thickness',
  type: 'value',
  unit: 'mm',
  min: 8,
  max: 30,
};

export const serviceTemplate = fields => ({
  id: 'truck-service',
  assetTypeId: 'truck',
  kind: 'service',
  version: 1,
  items: [
    item('oil', 'Engine', 'Change oil'),
    item('belts', 'Engine', 'Inspect belts'),
    item('pad', '', '', PAD),
  ],
  ...fields,
});

export const task = (id, title, templateId) => ({
  id,
  title,
  templateId,
  status: 'todo',
});

export const job = (id, assignedTo, fields) => ({
  id,
  assetId: 'dt12',
  assignedTo,
  type: '500 hour service',
  priority: 2,
  scheduledStart: Date.now() - HOUR,
  status: 'assigned',
  percentComplete: 0,
  tasks: [
    task('service', 'Engine and brakes', 'truck-service'),
    task('wash', 'Wash down'),
  ],
  updatedAt: Date.now() - DAY,
  ...fields,
});

const BY_A_COLLEAGUE = { assetId: 'dt12', authorName: 'Mele Fonua' };

export const defect = (id, createdAt, fields) => ({
  ...BY_A_COLLEAGUE,
  id,
  raisedBy: 'mele',
  description: 'L/H MIRROR CRACKED',
  severity: 'medium',
  status: 'open',
  photoIds: [],
  createdAt,
  ...fields,
});

export const shift = (id, startAt, startSmu, fields) => ({
  ...BY_A_COLLEAGUE,
  id,
  userId: 'mele',
  prestartId: `${id}-prestart`,
  status: 'closed',
  startAt,
  startSmu,
  endAt: startAt + HOUR,
  finishSmu: startSmu + 1,
  syncedAt: startAt + HOUR,
  ...fields,
});

export const sheet = (id, completedAt, padThickness, fields) => ({
  ...BY_A_COLLEAGUE,
  id,
  userId: 'mele',
  jobId: `${id}-job`,
  taskId: 'service',
  taskTitle: 'Brake inspection',
  state: 'complete',
  answers: [{ itemId: 'pad', ...PAD, value: padThickness }],
  completedAt,
  ...fields,
});

export const smallFleet = () => ({
  assets: [
    asset('dt12', 'DT-012'),
    asset('dt14', 'DT-014'),
    asset('wc1', 'WC-001', { name: 'Water cart' }),
  ],
  templates: [prestartTemplate(), serviceTemplate()],
});
