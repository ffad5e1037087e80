import { auditWording } from '@turna/common/auditWording';
import { z } from 'zod';
import { readCursor, toPage } from '../../core/paging.js';
import { insertAuditEntry, listAuditEntries } from '../../repositories/accounts/audit.js';
import { postNotice } from '../mail/notices.js';

export const audit = (space, actor, action, about) =>
  insertAuditEntry(space, { action, actorId: actor.userId, ...about });

/** For what could open a user's mail to someone else: it is also reported in their inbox. */
export async function auditAndTell({ settings }, space, actor, { action, user, detail }) {
  await audit(space, actor, action, { subjectId: user.id, detail });
  await postNotice(space, user.id, {
    to: [{ name: user.displayName, email: user.email }],
    subject: `Hesabınızda değişiklik: ${auditWording[action]}`,
    bodyText: [
      [auditWording[action], detail].filter(Boolean).join(': '),
      `İşlemi yapan yönetici: ${actor.displayName}`,
      `Hesabınızda yapılan tüm işlemler: ${settings.PUBLIC_URL}/panel/hesap`,
    ].join('\n\n'),
  });
}

export async function readAuditLog({ db }, actor, { limit, cursor, ...filter }) {
  const before = readCursor(cursor, z.int());
  const entries = await db.readSpace(actor.orgId, (space) =>
    listAuditEntries(space, { ...filter, before, limit: limit + 1 }),
  );
  return toPage(entries, limit, ({ id }) => id);
}

export const readAccountHistory = (context, actor, page) =>
  readAuditLog(context, actor, { ...page, doneTo: actor.userId });
