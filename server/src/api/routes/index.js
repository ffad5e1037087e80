import { accountRoutes } from './account.js';
import { adminDirectoryRoutes } from './admin/directory.js';
import { adminHolidayRoutes } from './admin/holidays.js';
import { adminImportRoutes } from './admin/imports.js';
import { adminMailboxRoutes } from './admin/mailboxes.js';
import { adminOrganisationRoutes } from './admin/organisation.js';
import { adminUserRoutes } from './admin/users.js';
import { authRoutes } from './auth.js';
import { calendarRoutes } from './calendar.js';
import { chatRoutes } from './chat.js';
import { contactRoutes } from './contacts.js';
import { folderRoutes } from './folders.js';
import { healthRoutes } from './health.js';
import { mailRoutes } from './mail.js';
import { privacyRoutes } from './privacy.js';
import { profileRoutes } from './profile.js';
import { senderRuleRoutes } from './senderRules.js';
import { sendingRoutes } from './sending.js';
import { todayRoutes } from './today.js';
import { uploadRoutes } from './uploads.js';

const forAdministrators = (...tables) =>
  tables.flat().map((route) => ({ ...route, access: 'admin' }));

/** A fixed path must come before a `/:id` beside it. */
export const routesByArea = {
  Health: healthRoutes,
  'Signing in': authRoutes,
  Account: [...profileRoutes, ...accountRoutes],
  Today: todayRoutes,
  Mail: [...folderRoutes, ...mailRoutes, ...senderRuleRoutes],
  Sending: [...uploadRoutes, ...sendingRoutes],
  Chat: chatRoutes,
  Calendar: calendarRoutes,
  Contacts: contactRoutes,
  Privacy: privacyRoutes,
  // None of the panel's calls reads mail or chat.
  Administration: forAdministrators(
    adminUserRoutes,
    adminMailboxRoutes,
    adminDirectoryRoutes,
    adminHolidayRoutes,
    adminOrganisationRoutes,
  ),
  'Moving in': forAdministrators(adminImportRoutes),
};

/** Every HTTP call that Turna answers. */
export const routes = Object.values(routesByArea).flat();
