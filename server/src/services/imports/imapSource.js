import { addAbortListener } from 'node:events';
import { setImportTotal } from '../../repositories/imports/imports.js';
import { listBookmarks } from '../../repositories/imports/seen.js';
import { folderFor, placeOf } from './folders.js';

const KIND_OF_USE = {
  '\\Inbox': 'inbox',
  '\\Sent': 'sent',
  '\\Drafts': 'drafts',
  '\\Archive': 'archive',
  '\\All': 'archive',
  '\\Junk': 'junk',
  '\\Trash': 'trash',
};
// A mail that is in several folders is stored once, in the first.
const KIND_ORDER = ['inbox', 'sent', 'drafts', 'custom', 'archive', 'junk', 'trash'];
// These hold no mail, or only show what other folders hold.
const PASSED_OVER = /^\\(noselect|nonexistent|flagged|important)$/i;

async function foldersAt(session) {
  const listed = await session.listFolders();
  return listed
    .filter(({ flags }) => ![...flags].some((flag) => PASSED_OVER.test(flag)))
    .map(({ path, parent, name, specialUse }) => {
      const named = placeOf([...parent, name]);
      const place = { ...named, kind: KIND_OF_USE[specialUse] ?? named.kind };
      const rank = specialUse === '\\All' ? KIND_ORDER.length : KIND_ORDER.indexOf(place.kind);
      return { path, place, rank };
    })
    .sort((left, right) => left.rank - right.rank || left.path.localeCompare(right.path));
}

async function* newMailsAt(session, { job, inTurn }) {
  const account = `${job.source.username} ${job.source.host}`;
  const bookmarks = await inTurn((space) => listBookmarks(space, job.userId, account));
  const folders = await foldersAt(session);

  async function open(path) {
    const uidValidity = await session.examine(path);
    // Under another UIDVALIDITY the folder has been numbered anew, and is read from its start.
    const bookmark = bookmarks.find((at) => at.path === path && at.uidValidity === uidValidity);
    return { uidValidity, uids: await session.listUidsAfter(bookmark?.lastUid ?? 0) };
  }

  if (job.total === null) {
    let total = 0;
    for (const { path, place } of folders) {
      total += (await open(path)).uids.length;
      // Empty folders come over too, but only once: the user may have removed them since.
      if (bookmarks.length === 0) await inTurn((space) => folderFor(space, job.userId, place));
    }
    await inTurn((space) => setImportTotal(space, job.id, total));
  }

  let { passed } = job;
  const reached = folders.findIndex(({ path }) => path === job.folderPath);
  for (const { path, place } of folders.slice(Math.max(reached, 0))) {
    const { uidValidity, uids } = await open(path);
    for await (const { uid, flags, internalDate, raw, tooLarge } of session.readMails(uids)) {
      const has = (flag) => flags?.has(flag) ?? false;
      passed += 1;
      yield {
        raw,
        tooLarge,
        place,
        receivedAt: internalDate,
        read: has('\\Seen'),
        flagged: has('\\Flagged'),
        deleted: has('\\Deleted'),
        passed,
        bookmark: { account, path, uidValidity, lastUid: uid },
      };
    }
  }
}

/** The old account's mail that no import has passed yet, as `takeIn` wants it. */
export async function* mailsFromImap({ gateways, secrets }, turn) {
  const { source, sealedPassword } = turn.job;
  const password = secrets.unseal(sealedPassword);
  const session = await gateways.imap.connect({ ...source, password });
  const closingOnStop = addAbortListener(turn.stopping, session.close);
  try {
    yield* newMailsAt(session, turn);
  } finally {
    closingOnStop[Symbol.dispose]();
    session.close();
  }
}
