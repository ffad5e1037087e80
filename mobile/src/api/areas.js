import { followCalendar } from './calendar/queries';
import { calendarWrites } from './calendar/writes';
import { followChat } from './chat/live';
import { chatWrites } from './chat/writes';
import { outOfOfficeWrites } from './compose/outOfOffice';
import { composeWrites, followUndelivered } from './compose/writes';
import { contactWrites, followContacts } from './contacts/sync';
import { fetchMailAhead } from './mail/fetchAhead';
import { senderRuleWrites } from './mail/senderRules';
import { mailWrites } from './mail/writes';
import { followProfile, profileWrites } from './profile/sync';
import { followMailForToday, todayWrites } from './today/writes';

/**
 * Every kind of write that the outbox can carry. A write is:
 *
 *   topic                             the first word of the query keys that it changes
 *   lane(payload)                     writes in one lane are sent in order
 *   send(session, payload)            the call; it must be harmless to repeat
 *   settle(session, answer, payload)  puts the result into the cache
 *   authored                          true for the user's own words, which stay when they fail
 */
export const writes = {
  ...profileWrites,
  ...contactWrites,
  ...mailWrites,
  ...composeWrites,
  ...outOfOfficeWrites,
  ...senderRuleWrites,
  ...todayWrites,
  ...chatWrites,
  ...calendarWrites,
};

/** Each is called with a new session, to listen for socket events other than `<topic>:changed`. */
export const followers = [
  followProfile,
  followUndelivered,
  fetchMailAhead,
  followMailForToday,
  followChat,
  followCalendar,
  followContacts,
];
