import { randomUUID } from 'node:crypto';
import { storeMessage } from '@turna/server/services/mail/store';
import { saveDraft } from '@turna/server/services/mail/outgoing/drafts';
import { newInternetId } from '@turna/server/services/mail/outgoing/queue';
import { bodiesOf, threadingOf } from '@turna/server/formats/quoting';
import { findProfile } from '@turna/server/repositories/accounts/users';
import { findOriginal } from '@turna/server/repositories/mail/drafts';

const ANSWERED_AFTER_MS = 47 * 60_000;

// Deniz's answers, by the subject of the earlier mail that each answers.
const answers = {
  'Sözleşmenin 7. maddesi':
    'Gökçe Hanım merhaba,\n\nYüzde 10’luk üst sınır bana da uygun. Mavi Kil’e bu hâliyle iletelim.',
  'İzmir hattı fiyat listesi':
    'Elif selam,\n\nEline sağlık. Yıllık sözleşmesi olan müşteriler eski fiyattan devam ediyor, değil mi?',
  'Gümrük müşavirliği sözleşmesi':
    'Hakan Bey merhaba,\n\nVekâletnameyi noterde onaylattık; aslı bugün kargoya verildi.',
  'Tuzla deposu kira artışı': 'Ayşe selam,\n\nBeklediğimizden iyi bir oran. Emeğine sağlık.',
};

const draft = {
  to: [{ name: 'Hakan Erdem', email: 'hakan@erdemgumruk.example' }],
  cc: [],
  bcc: [],
  subject: 'Gelecek ayın ihracat planı',
  bodyText:
    'Hakan Bey merhaba,\n\nGelecek ay Ambarlı’dan haftada dört konteyner çıkarmayı planlıyoruz. Beyannameler için',
  attachmentIds: [],
};

// Stored as history: sending them now would date them today.
async function storeAnswer(space, me, [subject, bodyText]) {
  const { id } = await space.row('SELECT id FROM messages WHERE user_id = $1 AND subject = $2', [
    me.id,
    subject,
  ]);
  const original = { ...(await findOriginal(space, me.id, id)), quoted: true };
  await storeMessage(space, {
    id: randomUUID(),
    userId: me.id,
    state: 'sent',
    folderKind: 'sent',
    internetId: newInternetId(space),
    referenceIds: threadingOf(original).references,
    from: { name: me.displayName, email: me.email },
    to: [original.from],
    subject: `Ynt: ${subject}`,
    bodyText: bodiesOf({ bodyText, signature: me.signature, original }, me.timeZone).text,
    receivedAt: new Date(original.receivedAt.getTime() + ANSWERED_AFTER_MS),
  });
}

export async function seedOwnMail(context, { deniz }) {
  const newlySeeded = await context.db.inSpace(deniz.orgId, async (space) => {
    const subjects = Object.keys(answers).map((subject) => `Ynt: ${subject}`);
    if (
      await space.row(`SELECT FROM messages WHERE state = 'sent' AND subject = ANY($1)`, [subjects])
    )
      return null;
    const me = await findProfile(space, deniz.userId);
    for (const answer of Object.entries(answers)) await storeAnswer(space, me, answer);
    return me;
  });
  if (newlySeeded)
    await saveDraft(context, deniz, randomUUID(), { ...draft, signature: newlySeeded.signature });
}
