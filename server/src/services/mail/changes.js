import { raiseChangeNo } from '../../repositories/mail/mailboxes.js';
import { hint } from '../hints.js';

/** Call before writing to a mailbox. Stamp each row written with the number that it resolves to. */
export function beginMailboxChange(space, userId) {
  hint(space, 'mail', [userId]);
  return raiseChangeNo(space, userId);
}
