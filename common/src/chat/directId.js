import { v5 } from 'uuid';

const VERSION_AT = 14;
// The UUID version that is left to applications. No channel may be made with such an id.
const OWN_VERSION = '8';

/** The id of two people's direct conversation. Both work out the same one, also offline. */
export function directIdOf(...userIds) {
  const hashed = v5(userIds.sort().join(' '), v5.URL);
  return hashed.slice(0, VERSION_AT) + OWN_VERSION + hashed.slice(VERSION_AT + 1);
}

export const isDirectId = (id) => id[VERSION_AT] === OWN_VERSION;
