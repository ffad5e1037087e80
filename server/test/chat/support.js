import { chatter } from '@turna/dev/harness/chat';
import { serverForThisFile } from '../support.js';

/** Two server processes and three colleagues. Ayşe's socket is on the second process. */
export async function teamForThisFile() {
  const turna = await serverForThisFile();
  const second = await turna.addServer();
  const company = await turna.createCompany();
  const join = async (name, url) => chatter(await company.addUser(name), url);
  return {
    turna,
    company,
    join: (name) => join(name, second.url),
    deniz: await join('Deniz Aksoy'),
    ayse: await join('Ayşe Demir', second.url),
    can: await join('Can Yıldız'),
  };
}

export const heardIn = (user, channel, event) =>
  user.heard.filter((item) => item.channelId === channel.id && (!event || item.event === event));

export const textsOf = (messages) => messages.map(({ text }) => text);
