import { listLimits } from '@turna/common/limits';
import { conflict, notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { findProfile } from '../../repositories/accounts/users.js';
import {
  insertImport,
  listImportsOf,
  listLatestImports,
  lockImport,
} from '../../repositories/imports/imports.js';
import { audit } from '../admin/audit.js';
import { importCalendar } from '../calendar/files.js';
import { inPlainWords } from './failures.js';
import { endImport, queueTurn } from './turns.js';

const forOwner = ({ db }, actor, userId, work) =>
  db.inSpace(actor.orgId, async (space) => {
    const owner = await findProfile(space, userId);
    if (!owner) throw notFound('Kullanıcı bulunamadı');
    return work ? work(space) : owner;
  });

export async function requireImport(space, importId) {
  const job = await lockImport(space, importId);
  if (!job) throw notFound('Aktarım bulunamadı');
  return job;
}

const addImport = (context, actor, wanted) =>
  forOwner(context, actor, wanted.userId, async (space) => {
    const job = await insertImport(space, wanted);
    if (!job) throw conflict('Bu posta kutusuna bir sunucudan aktarım zaten sürüyor');
    await audit(space, actor, 'importStarted', {
      subjectId: job.userId,
      detail: job.source.host ?? job.source.fileName,
    });
    if (job.state === 'running') await queueTurn(space, job.id);
    return job;
  });

/** Signs in at the old host first, so that a wrong password or certificate is told at once. */
export async function startImapImport(context, actor, userId, account) {
  const { password, ...source } = account;
  await forOwner(context, actor, userId);
  try {
    (await context.gateways.imap.connect(account)).close();
  } catch (error) {
    throw inPlainWords(error);
  }
  const sealedPassword = context.secrets.seal(password);
  const wanted = { userId, kind: 'imap', state: 'running', source, sealedPassword };
  return addImport(context, actor, wanted);
}

/** The import begins once `receivePart` has had every part of the file. */
export const startMboxImport = (context, actor, userId, source) =>
  addImport(context, actor, {
    userId,
    kind: 'mbox',
    state: 'uploading',
    source,
    total: source.sizeBytes,
  });

/** What has come over stays. */
export const stopImport = ({ db }, actor, importId) =>
  db.inSpace(actor.orgId, async (space) => {
    const { state, userId } = await requireImport(space, importId);
    await endImport(space, importId, { state: 'stopped' });
    const job = await requireImport(space, importId);
    if (job.state !== state) await audit(space, actor, 'importStopped', { subjectId: userId });
    return job;
  });

export const listImports = (context, actor, userId) =>
  forOwner(context, actor, userId, async (space) =>
    wholeList(await listImportsOf(space, userId, listLimits.largestPage)),
  );

export const listLatest = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, listLatestImports));

export async function importCalendarFor(context, actor, userId, bytes) {
  const owner = await forOwner(context, actor, userId);
  const result = await importCalendar(context, { ...owner, orgId: actor.orgId, userId }, bytes);
  await context.db.inSpace(actor.orgId, (space) =>
    audit(space, actor, 'calendarImported', { subjectId: userId }),
  );
  return result;
}
