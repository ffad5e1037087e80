import { UnknownOrganisation } from '../../core/database.js';
import { toRefusal } from '../../core/errors.js';
import { findAddressee } from '../../repositories/accounts/users.js';
import {
  beginTurn,
  lockImport,
  lockTurn,
  markImportEnded,
  setImportFailure,
} from '../../repositories/imports/imports.js';
import { deleteParts } from '../../repositories/imports/parts.js';
import { addJob } from '../../repositories/jobs.js';
import { releaseFiles } from '../storedFiles.js';
import { inPlainWords, mayPass } from './failures.js';
import { mailsFromImap } from './imapSource.js';
import { mailsFromMbox } from './mboxSource.js';
import { takeIn } from './takeIn.js';

const SOURCES = { imap: mailsFromImap, mbox: mailsFromMbox };
const TURN_MS = 60_000;
const RESCUE_MS = 60_000;
const MINUTES_BEFORE_RETRY = [0.5, 1, 5, 15, 60];

class TurnLost extends Error {}

/**
 * An import has one waiting job at most: this moves it if it exists. A whole company's imports wait
 * long for each other, and only `last` jobs may do so without being reported as late.
 */
export const queueTurn = (space, importId, afterMs) =>
  addJob(
    space,
    'continueImport',
    { importId },
    { key: importId, turn: 'last', runAt: afterMs && new Date(Date.now() + afterMs) },
  );

/** Ends an import that is under way, and lets go of its password or its file. */
export async function endImport(space, importId, ending) {
  await markImportEnded(space, importId, ending);
  await releaseFiles(space, await deleteParts(space, importId));
}

const takeTurn = ({ db }, { orgId, importId }) =>
  db.inSpace(orgId, async (first) => {
    const job = await beginTurn(first, importId);
    if (!job) return undefined;
    // Booked beforehand, so that the import goes on even if this turn hangs.
    await queueTurn(first, importId, RESCUE_MS);

    async function hold(space) {
      if (!(await lockTurn(space, job))) throw new TurnLost();
    }
    const inTurn = (work) => db.inSpace(orgId, (space) => hold(space).then(() => work(space)));
    const owner = await findAddressee(first, job.userId);
    return { job, owner, organisation: first.organisation, hold, inTurn };
  });

async function bringMail(context, turn) {
  const { job, inTurn, stopping } = turn;
  let endsAt;
  for await (const found of SOURCES[job.kind](context, turn)) {
    endsAt ??= Date.now() + TURN_MS;
    await takeIn(context, turn, found);
    if (stopping.aborted || Date.now() > endsAt) return inTurn((space) => queueTurn(space, job.id));
  }
  return inTurn((space) => endImport(space, job.id, { state: 'done' }));
}

async function retryOrFail(space, job, refusal) {
  const gotFurther = (await lockImport(space, job.id)).passed > job.passed;
  const minutes = mayPass(refusal) && MINUTES_BEFORE_RETRY[gotFurther ? 0 : job.fruitlessTurns];
  if (!minutes) return endImport(space, job.id, { state: 'failed', failure: refusal.message });
  await setImportFailure(space, job.id, refusal.message);
  return queueTurn(space, job.id, minutes * 60_000);
}

/** Works on an import for a minute, then sends it to the back of the queue, so that all advance. */
export async function continueImport(context, ids, stopping) {
  const turn = await takeTurn(context, ids);
  if (!turn) return;
  const { job, inTurn } = turn;
  const unlessLost = (work) =>
    inTurn(work).catch((err) => {
      if (!(err instanceof TurnLost)) context.log.warn({ err }, 'an import waits for its rescue');
    });
  const putOffRescue = () => unlessLost((space) => queueTurn(space, job.id, RESCUE_MS));
  const heartbeat = setInterval(putOffRescue, RESCUE_MS / 3);

  try {
    await bringMail(context, { ...turn, stopping });
  } catch (error) {
    if (error instanceof TurnLost || error instanceof UnknownOrganisation) return;
    await unlessLost((space) =>
      stopping.aborted
        ? queueTurn(space, job.id)
        : retryOrFail(space, job, toRefusal(inPlainWords(error), context.log)),
    );
  } finally {
    clearInterval(heartbeat);
  }
}
