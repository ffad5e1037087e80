import { holidaysQuery, nearEventsQuery } from './calendar/queries';
import { calendarWrites } from './calendar/writes';
import { followChat } from './chat/live';
import { channelsQuery } from './chat/queries';
import { chatWrites } from './chat/writes';
import { outOfOfficeQuery, outOfOfficeWrites } from './compose/outOfOffice';
import { followUndelivered } from './compose/sendingNews';
import { composeWrites } from './compose/writes';
import { bookQuery, groupsQuery } from './contacts/queries';
import { contactWrites } from './contacts/writes';
import { directoryQuery } from './directory/queries';
import { fetchMailAhead } from './mail/fetchAhead';
import { foldersQuery } from './mail/queries';
import { senderRulesQuery, senderRuleWrites } from './mail/senderRules';
import { mailWrites } from './mail/writes';
import { profileQuery } from './profile/queries';
import { profileWrites } from './profile/writes';
import { followMailForToday } from './today/live';
import { todayQuery } from './today/queries';
import { todayWrites } from './today/writes';

/**
 * Every kind of write that the outbox can carry. A write is:
 *
 *   topic                             the first word of the query keys that it changes
 *   lane(payload)                     writes in one lane are sent in order
 *   send(session, payload, writeId)   the call; it must be harmless to repeat
 *   settle(session, answer, payload)  puts the result into the cache
 *   authored                          true for the user's own words, which stay when they fail
 *   waitsFor(earlier, entry)          whether an earlier write, even a failed one, must go first
 *   replacesFailed(payload)           whether it makes the failed writes of its lane needless
 *   filesOf(payload)                  the files that are kept on the device for it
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

/** Kept fresh on the device for reading offline, whether or not their screens are ever opened. */
export const keptQueries = [
  profileQuery,
  todayQuery,
  foldersQuery,
  channelsQuery,
  nearEventsQuery,
  holidaysQuery,
  directoryQuery,
  bookQuery,
  groupsQuery,
  senderRulesQuery,
  outOfOfficeQuery,
];

/** Each is called with a new session, to listen for socket events other than `<topic>:changed`. */
export const followers = [followUndelivered, fetchMailAhead, followMailForToday, followChat];
