import { DEMO_LOGINS } from './logins';

export type Person = { uid: string; name: string };

/** Operators who appear in the records and have no login. */
export const COLLEAGUES = {
  gav: { uid: 'ironbark-gav', name: 'Gav Petrakis' },
  sione: { uid: 'ironbark-sione', name: 'Sione Fifita' },
  renee: { uid: 'ironbark-renee', name: "Renée O'Halloran" },
} satisfies Record<string, Person>;

export const FITTERS: readonly Person[] = [
  DEMO_LOGINS.fitter,
  DEMO_LOGINS.idleFitter,
  DEMO_LOGINS.bothRoles,
];
