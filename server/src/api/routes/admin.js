import { adminDirectoryRoutes } from './adminDirectory.js';
import { adminHolidayRoutes } from './adminHolidays.js';
import { adminMailboxRoutes } from './adminMailboxes.js';
import { adminOrganisationRoutes } from './adminOrganisation.js';
import { adminUserRoutes } from './adminUsers.js';

/** The panel's calls. All need an administrator, and none reads mail or chat. */
export const adminRoutes = [
  ...adminUserRoutes,
  ...adminMailboxRoutes,
  ...adminDirectoryRoutes,
  ...adminHolidayRoutes,
  ...adminOrganisationRoutes,
].map((route) => ({ ...route, access: 'admin' }));
