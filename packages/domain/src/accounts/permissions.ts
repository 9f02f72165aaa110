export const roles = ['lead', 'inspector', 'viewer', 'admin'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  lead: 'Project lead',
  inspector: 'Inspector',
  viewer: 'Viewer',
  admin: 'Administrator',
};

const permittedRoles = {
  'account:manage': roles,
  'district:read': roles,
  'event:acknowledge': ['lead', 'inspector', 'admin'],
  'gate:operate': ['lead'],
  'plan:manage': ['lead'],
  'camera:operate': ['lead', 'inspector'],
  'workOrder:read': ['lead', 'inspector'],
  'workOrder:manage': ['lead'],
  'workOrder:perform': ['inspector'],
  'media:upload': ['lead', 'inspector'],
  'system:administer': ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof permittedRoles;

export function hasPermission(role: Role, permission: Permission): boolean {
  return permittedRoles[permission].some((permittedRole) => permittedRole === role);
}

export function canAccessDistrict(user: { role: Role; districtIds: string[] }, districtId: string): boolean {
  return user.role === 'admin' || user.districtIds.includes(districtId);
}
