import { accountRoutes } from './account.js';
import { adminRoutes } from './admin.js';
import { authRoutes } from './auth.js';
import { calendarRoutes } from './calendar.js';
import { chatRoutes } from './chat.js';
import { contactRoutes } from './contacts.js';
import { folderRoutes } from './folders.js';
import { healthRoutes } from './health.js';
import { importRoutes } from './imports.js';
import { mailRoutes } from './mail.js';
import { privacyRoutes } from './privacy.js';
import { profileRoutes } from './profile.js';
import { senderRuleRoutes } from './senderRules.js';
import { sendingRoutes } from './sending.js';
import { todayRoutes } from './today.js';
import { uploadRoutes } from './uploads.js';

/** Every HTTP call that Turna answers. A fixed path must come before a `/:id` beside it. */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...privacyRoutes,
  ...adminRoutes,
  ...importRoutes,
  ...contactRoutes,
  ...uploadRoutes,
  ...sendingRoutes,
  ...folderRoutes,
  ...mailRoutes,
  ...senderRuleRoutes,
  ...todayRoutes,
  ...calendarRoutes,
  ...chatRoutes,
];
