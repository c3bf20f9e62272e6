export const TAB_GROUP_NAME = '(tabs)';

export const TAB_NAMES = ['dashboard', 'units', 'tasks', 'logbook', 'more'] as const;
export type TabName = (typeof TAB_NAMES)[number];

const DEVICE_ROUTE_NAMES = new Set([
  '+not-found',
  'about',
  'activity',
  'backup',
  'compliance',
  'deployment/new',
  'deployments',
  'index',
  'more',
  'organizations',
  'personal-data',
  'privacy',
  'procedure',
  'profile/[id]',
  'profile/new',
  'profiles',
  'restore',
  'security',
  'settings',
]);

export function isTabName(routeName: string): routeName is TabName {
  return TAB_NAMES.some((tabName) => tabName === routeName);
}

export function requiresDeployment(routeName: string): boolean {
  return !DEVICE_ROUTE_NAMES.has(routeName);
}
