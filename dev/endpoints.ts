/** The `demo-` prefix keeps Firebase's tools away from any real project. */
export const PROJECT_ID = 'demo-goline';

export const HOST = '127.0.0.1';

/**
 * Every port that a development set opens. No two end in the same two digits,
 * so sets whose offsets differ by a multiple of 100 run side by side.
 */
export const portsAt = (offset: number) => ({
  auth: 9099 + offset,
  firestore: 8080 + offset,
  functions: 5001 + offset,
  preview: 5173 + offset,
  hub: 4410 + offset,
  logging: 4411 + offset,
  websocket: 4412 + offset,
  eventarc: 4413 + offset,
  tasks: 4414 + offset,
});

export type DevPorts = ReturnType<typeof portsAt>;
