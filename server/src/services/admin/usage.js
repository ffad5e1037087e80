import { measureSpace } from '../../repositories/admin/usage.js';

export const readStorageUse = ({ db }, actor) => db.inSpace(actor.orgId, measureSpace);
