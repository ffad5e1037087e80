import { listColleagues } from '../../repositories/accounts/users.js';
import {
  listChannelsToExport,
  listChatFilesToExport,
  listChatToExport,
} from '../../repositories/exports.js';
import { calendarFileOf } from '../calendar/files.js';
import { asOrganisation } from '../contacts/book.js';
import { exportContacts } from '../contacts/files.js';
import { mboxFilesOf } from './mail.js';
import { everyRow } from './rows.js';

async function* jsonList(rows) {
  let lead = '';
  yield '[';
  for await (const row of rows) {
    yield `${lead}\n${JSON.stringify(row)}`;
    lead = ',';
  }
  yield '\n]\n';
}

/** All of an organisation's content as `[path, content]`, each to be read to its end before the next. */
export async function* exportOrganisation(context, orgId) {
  const readSpace = (work) => context.db.readSpace(orgId, work);
  const vcardsOf = async (actor) => (await exportContacts(context, actor)).content;

  const users = await readSpace(listColleagues);
  yield ['users.json', jsonList(users)];
  yield ['contacts.vcf', await vcardsOf(asOrganisation({ orgId }))];
  for (const { id: userId, email } of users) {
    const home = `users/${email.replace(/[/%]/g, encodeURIComponent)}`;
    for await (const { fileName, content } of mboxFilesOf(context, readSpace, userId))
      yield [`${home}/mail/${fileName}`, content];
    yield [`${home}/calendar.ics`, await readSpace((space) => calendarFileOf(space, userId))];
    yield [`${home}/contacts.vcf`, await vcardsOf({ orgId, userId })];
  }

  const channels = await readSpace(listChannelsToExport);
  yield ['chat/channels.json', jsonList(channels)];
  for (const { id } of channels) {
    const messages = everyRow(readSpace, (space, page) => listChatToExport(space, id, page));
    yield [`chat/${id}.json`, jsonList(messages)];
  }
  for await (const { id, storageKey } of everyRow(readSpace, listChatFilesToExport))
    yield [`chat/files/${id}`, await context.gateways.files.read(storageKey)];
}
