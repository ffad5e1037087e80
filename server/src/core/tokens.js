import { createHash, randomBytes } from 'node:crypto';
import { id } from '@turna/common/schemas/fields';

const hashOf = (token) => createHash('sha256').update(token).digest();

/** A token starts with its organisation's id, which says in which space its hash is kept. */
export function issueToken(orgId) {
  const token = `${orgId}.${randomBytes(32).toString('hex')}`;
  return { token, tokenHash: hashOf(token) };
}

/** `{ orgId, tokenHash }`, or null for text that is no token of ours. */
export function readToken(token) {
  const orgId = typeof token === 'string' && id.safeParse(token.split('.')[0]).data;
  return orgId ? { orgId, tokenHash: hashOf(token) } : null;
}
