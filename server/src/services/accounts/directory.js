import { compareTurkish } from '@turna/common/turkish';
import { wholeList } from '../../core/paging.js';
import { listColleagues } from '../../repositories/accounts/users.js';

/** Everyone in the organisation. Disabled people are marked, not left out: their old messages need a name. */
export async function readDirectory({ db }, actor) {
  const colleagues = await db.readSpace(actor.orgId, listColleagues);
  return wholeList(
    colleagues.sort((left, right) => compareTurkish(left.displayName, right.displayName)),
  );
}
