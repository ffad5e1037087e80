import { randomUUID } from 'node:crypto';
import { listLimits } from '@turna/common/limits';
import { oneLine, shorten } from '@turna/common/text';
import { wholeList } from '../core/paging.js';
import {
  insertNotification,
  listNewestNotifications,
  listNotificationCopies,
} from '../repositories/notifications.js';

const TITLE_LENGTH = 80;
const BODY_LENGTH = 200;

/** Adds a notification to the feeds of those users whose toggle for `module` is on. */
export async function notify(space, userIds, { module, title, body, target }) {
  const id = randomUUID();
  const told = await insertNotification(space, userIds, {
    id,
    module,
    title: shorten(oneLine(title), TITLE_LENGTH),
    body: shorten(oneLine(body), BODY_LENGTH),
    target,
  });
  if (told) space.announce('notified', { id });
}

/** The newest notifications after `since`. Pass the answer's `changeNo` as the next `since`. */
export async function readFeed({ db }, actor, { since = 0 }) {
  const items = await db.readSpace(actor.orgId, (space) =>
    listNewestNotifications(space, actor.userId, { since, limit: listLimits.largestPage }),
  );
  return { ...wholeList(items), changeNo: items[0]?.changeNo ?? since };
}

export const readNotificationCopies = ({ db }, { orgId, id }) =>
  db.readSpace(orgId, (space) => listNotificationCopies(space, id));
