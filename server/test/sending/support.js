import { randomUUID } from 'node:crypto';
import { finishSending } from '@turna/dev/harness/sending';
import { serverForThisFile } from '../support.js';

export const addresses = (...emails) => emails.map((email) => ({ email }));

export const outsider = (name = 'hans') => `${name}@${randomUUID().slice(0, 8)}.example`;

/** A server, a company and Deniz, whose `send` waits until the mail has gone as far as it can. */
export async function senderForThisFile() {
  const turna = await serverForThisFile();
  const company = await turna.createCompany();
  const deniz = await company.addUser('Deniz Aksoy');

  async function send(mail) {
    const sent = await deniz.post('/messages/send', {
      id: randomUUID(),
      subject: 'Teklif',
      ...mail,
    });
    await finishSending(company);
    return sent && deniz.get(`/messages/${sent.id}`);
  }

  return { turna, company, deniz, send };
}
