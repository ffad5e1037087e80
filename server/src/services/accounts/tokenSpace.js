import { UnknownOrganisation } from '../../core/database.js';
import { readToken } from '../../core/tokens.js';

/** Runs `work(space, tokenHash)` in the space that a token names; throws `refusal()` if it names none. */
export async function inTokenSpace({ db }, token, refusal, work) {
  const named = readToken(token);
  if (!named) throw refusal();
  try {
    return await db.inSpace(named.orgId, (space) => work(space, named.tokenHash));
  } catch (error) {
    throw error instanceof UnknownOrganisation ? refusal() : error;
  }
}
