export type DemoLogin = {
  /** As typed at sign-in. In lower case it is the company's id. */
  companyCode: string;
  email: string;
  password: string;
  uid: string;
  name: string;
  roles: readonly string[];
  purpose: string;
};

const password = 'goline-demo';

export const DEMO_LOGINS = {
  operator: {
    companyCode: 'IRONBARK',
    email: 'operator@ironbark.example',
    password,
    uid: 'ironbark-operator',
    name: 'Tess Mulholland',
    roles: ['operator'],
    purpose: 'Operator',
  },
  fitter: {
    companyCode: 'IRONBARK',
    email: 'fitter@ironbark.example',
    password,
    uid: 'ironbark-fitter',
    name: 'Wiremu Parata',
    roles: ['fitter'],
    purpose: "Fitter with a day's jobs",
  },
  idleFitter: {
    companyCode: 'IRONBARK',
    email: 'nojobs@ironbark.example',
    password,
    uid: 'ironbark-nojobs',
    name: 'Anjali Nair',
    roles: ['fitter'],
    purpose: 'Fitter with no jobs',
  },
  bothRoles: {
    companyCode: 'IRONBARK',
    email: 'both@ironbark.example',
    password,
    uid: 'ironbark-both',
    name: 'Col Zammit',
    roles: ['operator', 'fitter'],
    purpose: 'Operator and fitter',
  },
  noRole: {
    companyCode: 'IRONBARK',
    email: 'norole@ironbark.example',
    password,
    uid: 'ironbark-norole',
    name: 'Bev Lindqvist',
    roles: [],
    purpose: 'No field role',
  },
  otherCompany: {
    companyCode: 'SALTBUSH',
    email: 'operator@saltbush.example',
    password,
    uid: 'saltbush-operator',
    name: 'Duc Pham',
    roles: ['operator'],
    purpose: 'Operator at another company',
  },
} satisfies Record<string, DemoLogin>;
