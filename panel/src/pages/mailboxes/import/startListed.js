import { startImapImport } from '../../../api/imports.js';

// Hosts shut out an address that keeps failing to sign in, which would stop every import.
const WRONG_IN_A_ROW = 3;
const TOO_MANY_WRONG =
  'Art arda üç şifre kabul edilmedi. Eski sunucu bağlantıyı engellemesin diye kalan satırlar denenmedi.';

const REFUSALS_OF_ONE = ['wrongPassword', 'conflict', 'invalid'];

async function refusalOf({ problem, email, username, password }, { host, mailboxes }) {
  if (problem) return { code: 'invalid', message: problem };
  const mailbox = mailboxes.find((one) => [one.email, ...one.aliases].includes(email));
  if (!mailbox) return { code: 'invalid', message: 'Turna’da bu adresin posta kutusu yok' };
  return startImapImport(mailbox.id, { ...host, username, password }).then(
    () => null,
    (refusal) => refusal,
  );
}

/**
 * Starts the rows' imports one after another, and yields `{ row, refusal }` for each. Throws at a
 * refusal that the remaining rows would meet too.
 */
export async function* startListed(rows, company) {
  let wrong = 0;
  for (const row of rows) {
    if (wrong === WRONG_IN_A_ROW) throw new Error(TOO_MANY_WRONG);
    const refusal = await refusalOf(row, company);
    if (!refusal) wrong = 0;
    else if (!REFUSALS_OF_ONE.includes(refusal.code)) throw refusal;
    else if (refusal.code === 'wrongPassword') wrong += 1;
    yield { row, refusal };
  }
}
