import type { Role } from '@headgate/domain';

/** Password of every demo and test account. */
export const DEMO_PASSWORD = 'alder-valley-demo';

export const demoAccounts = {
  lead: { email: 'lead@headgate.example', displayName: 'Day Lead', role: 'lead' },
  secondLead: { email: 'night.lead@headgate.example', displayName: 'Night Lead', role: 'lead' },
  inspector: { email: 'inspector@headgate.example', displayName: 'East Inspector', role: 'inspector' },
  secondInspector: {
    email: 'north.inspector@headgate.example',
    displayName: 'North Inspector',
    role: 'inspector',
  },
  viewer: { email: 'viewer@headgate.example', displayName: 'Office Clerk', role: 'viewer' },
  admin: { email: 'admin@headgate.example', displayName: 'District Admin', role: 'admin' },
} as const satisfies Record<string, { email: string; displayName: string; role: Role }>;

export type DemoAccountName = keyof typeof demoAccounts;
