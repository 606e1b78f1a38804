import { DEPARTMENTS } from '@concierge/rules/departments';
import { NEEDS_KEEPERS } from '@concierge/rules/dietary/needs';

/** The server decides what each account may do. This only decides which tiles are offered. */
const TOOLS = [
  { name: 'board', icon: 'view-column-outline', departments: ['kitchen', 'front'], outlets: true },
  { name: 'inbox', icon: 'inbox-outline', departments: DEPARTMENTS },
  { name: 'rooms', icon: 'bed-outline', departments: ['housekeeping'] },
  {
    name: 'calendar',
    icon: 'calendar-blank-outline',
    departments: ['spa', 'activities', 'front'],
    admins: true,
  },
  { name: 'desk', icon: 'key-outline', departments: ['front'], admins: true },
  { name: 'needs', icon: 'account-alert-outline', departments: NEEDS_KEEPERS },
  {
    name: 'allergens',
    icon: 'peanut-outline',
    departments: ['kitchen'],
    admins: true,
    outlets: true,
  },
  { name: 'charges', icon: 'receipt-text-outline', departments: ['front'], admins: true },
  { name: 'announcement', icon: 'bullhorn-outline', departments: ['front'], admins: true },
  { name: 'replies', icon: 'message-flash-outline', departments: [], admins: true },
  { name: 'report', icon: 'chart-bar', departments: [], admins: true },
  { name: 'admin', icon: 'book-open-outline', departments: [], admins: true },
  { name: 'import', icon: 'file-upload-outline', departments: [], admins: true },
  { name: 'account', icon: 'account-circle-outline', departments: DEPARTMENTS },
];

const LANDINGS = {
  front: 'inbox',
  kitchen: 'board',
  spa: 'calendar',
  activities: 'calendar',
  housekeeping: 'rooms',
};

export function toolsFor({ department, isAdmin }, outlets = []) {
  const runsAnOutlet = outlets.some((outlet) => outlet.department === department);
  return TOOLS.filter(
    (tool) =>
      tool.departments.includes(department) ||
      (isAdmin && tool.admins) ||
      (runsAnOutlet && tool.outlets),
  );
}

/** An admin has many jobs, so they start from the tiles. */
export const landingFor = ({ department, isAdmin }) =>
  isAdmin ? '/staff' : `/staff/${LANDINGS[department]}`;
