import { randomUUID } from 'node:crypto';
import { createFolder } from '@turna/server/services/mail/customFolders';
import { listFolders } from '@turna/server/services/mail/folders';
import { listMessages } from '@turna/server/services/mail/messages';
import { changeMessages } from '@turna/server/services/mail/organising';
import { storeMessage } from '@turna/server/services/mail/store';
import { filedMail, filing, KEREM, ownQuestion, starred } from './filedMail.js';
import { deliverOnce } from './mail.js';

const MINUTE_MS = 60_000;
const READ_AFTER_MINUTES = 12 * 60;

const minutesBack = (minutes) => new Date(Date.now() - minutes * MINUTE_MS);

/** Resolves to false on every start but the first. */
function storeOwnQuestion({ db }, { orgId, userId, displayName, email }) {
  const { minutesAgo, ...content } = ownQuestion;
  return db.inSpace(orgId, (space) =>
    storeMessage(space, {
      ...content,
      id: randomUUID(),
      fingerprint: content.internetId,
      userId,
      state: 'sent',
      origin: 'import',
      folderKind: 'sent',
      from: { name: displayName, email },
      to: [KEREM],
      receivedAt: minutesBack(minutesAgo),
    }),
  );
}

/** Makes Deniz's mailbox look lived in: folders, a conversation, read and starred mail. Done once. */
export async function seedMailbox(context, people) {
  const { deniz } = people;
  if (!(await storeOwnQuestion(context, deniz))) return;
  for (const mail of filedMail) await deliverOnce(context, people, mail, 'filed');

  const { items: folders } = await listFolders(context, deniz);
  const { items } = await listMessages(context, deniz, { folderId: folders[0].id, limit: 200 });
  const change = (isChosen, changes) =>
    items.some(isChosen) &&
    changeMessages(context, deniz, { ids: items.filter(isChosen).map(({ id }) => id), ...changes });

  await change(({ receivedAt }) => receivedAt < minutesBack(READ_AFTER_MINUTES), { read: true });
  await change(({ subject }) => starred.includes(subject), { flagged: true });
  for (const [name, subjects] of Object.entries(filing)) {
    const folder =
      folders.find((known) => known.name === name) ??
      (await createFolder(context, deniz, { name }));
    await change(({ subject }) => subjects.includes(subject), { folderId: folder.id });
  }
}
