import { deleteOutgoing } from '../../../repositories/mail/outgoing.js';
import { notify } from '../../notifications.js';

/** Ends a mail's journey, and tells the sender of anyone it did not reach. */
export const concludeSending = ({ db }, organisation, { id, userId, content, outcomes }) =>
  db.inSpace(organisation.id, async (space) => {
    const undelivered = outcomes.filter(({ state }) => state !== 'delivered');
    if (!(await deleteOutgoing(space, id)) || undelivered.length === 0 || content.automatic) return;
    await notify(space, [userId], {
      module: 'mail',
      title: `Gönderilemedi: ${content.subject}`,
      body: undelivered.map(({ email, reason }) => `${email} (${reason})`).join(', '),
      target: { type: 'mail' },
    });
  });
