import { byDisplayName } from '@turna/common/people';
import { wholeList } from '../../core/paging.js';
import { listColleagues } from '../../repositories/accounts/users.js';
import { standingSince } from '../contacts/reading.js';

/** Everyone in the organisation. Disabled people are marked, not left out: their old messages need a name. */
export const readDirectory = ({ db }, actor, { since = 0 } = {}) =>
  db.readSpace(actor.orgId, async (space) => {
    const standing = await standingSince(space, since);
    const colleagues = await listColleagues(space, standing.whole ? 0 : since);
    return { ...wholeList(colleagues.sort(byDisplayName)), ...standing };
  });
