import { UnknownOrganisation } from '../../core/database.js';
import { readToken } from '../../core/tokens.js';

async function byToken(enter, token, refusal, work) {
  const named = readToken(token);
  if (!named) throw refusal();
  try {
    return await enter(named.orgId, (space) => work(space, named.tokenHash));
  } catch (error) {
    throw error instanceof UnknownOrganisation ? refusal() : error;
  }
}

/** Runs `work(space, tokenHash)` in the space that a token names; throws `refusal()` if it names none. */
export const inTokenSpace = ({ db }, token, refusal, work) =>
  byToken(db.inSpace, token, refusal, work);

export const readTokenSpace = ({ db }, token, refusal, work) =>
  byToken(db.readSpace, token, refusal, work);
