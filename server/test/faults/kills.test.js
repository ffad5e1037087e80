import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServerProcess } from '@turna/dev/harness/serverProcess';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { keysOnDisk, sweepNextDay } from './files.js';
import { sized } from './size.js';

const KILLS = sized(3, 50);
const OF_EACH_KIND = sized(30, 1667);
const CALLERS = 6;
const OUTSIDER = 'hans@kunde.example';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const { admin: writer } = company;
const reader = await company.addUser('Ayşe Demir');
const channel = await writer.post('/channels', { name: 'depo', memberIds: [reader.id] });

const titlesOf = (kind) => Array.from({ length: OF_EACH_KIND }, (_, n) => `${kind} ${n}`).sort();
const textOf = (title) => `${title} numaralı raporu yarın gönderir misiniz?`;
const fileOf = (title) => `${title};`.repeat(500);

const deliver = (title, id) =>
  turna.deliver({
    to: reader.email,
    subject: title,
    text: textOf(title),
    attachments: [{ filename: 'rapor.pdf', content: fileOf(title) }],
    // A gateway that tries again sends the same bytes.
    messageId: `<${id}@mavikil.example>`,
    date: new Date(0),
    baseBoundary: id,
  });

const send = (title, id) =>
  writer.post('/messages/send', {
    id,
    to: [{ email: reader.email }, { email: OUTSIDER }],
    subject: title,
    bodyText: textOf(title),
  });

async function say(title, id) {
  const socket = await writer.connect();
  const message = { id, channelId: channel.id, text: title };
  const { error } = await socket.emitWithAck('message:send', message).finally(() => socket.close());
  if (error) throw new Error(error.message);
}

async function everyPage(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const allMail = async (user, kind) =>
  everyPage(user, `/messages?folderId=${(await user.folder(kind)).id}&`);
const subjectsOf = (mails) => mails.map(({ subject }) => subject).sort();

/** Each write is repeated until it is acknowledged, and never after. */
async function writeAmidKills() {
  const writes = Array.from({ length: OF_EACH_KIND }, (_, n) => [
    [deliver, `Gelen ${n}`],
    [send, `Giden ${n}`],
    [say, `Sohbet ${n}`],
  ]).flat();
  const betweenKills = writes.length / (KILLS + 1);
  let server = await startServerProcess(turna);
  let isOver = false;
  onTestFinished(() => {
    isOver = true;
    return server.stop('SIGKILL');
  });

  async function call() {
    while (writes.length > 0) {
      const [write, title] = writes.shift();
      const id = randomUUID();
      const failed = () =>
        write(title, id).then(
          () => false,
          () => true,
        );
      while (!isOver && (await failed())) await sleep(100);
    }
  }

  async function kill() {
    const delays = fc.sample(fc.nat(20), KILLS);
    while (!isOver && delays.length > 0) {
      while (writes.length > delays.length * betweenKills) await sleep(2);
      await sleep(delays.pop());
      await server.stop('SIGKILL');
      server = await startServerProcess(turna);
    }
  }

  await Promise.all([kill(), ...Array.from({ length: CALLERS }, call)]);
}

test(`after ${KILLS} kills, all that was acknowledged is there once, whole, analysed and sent`, async ({
  annotate,
}) => {
  await writeAmidKills();
  const unfinished = () =>
    company.sql(`SELECT state, ai_status, count(*) FROM messages
                  WHERE state = 'queued' OR (state = 'received' AND ai_status <> 'done') GROUP BY 1, 2`);
  await expect.poll(unfinished, { timeout: sized(40_000, 600_000), interval: 250 }).toEqual([]);

  const written = await keysOnDisk(turna, company);
  await sweepNextDay(turna, company);
  const recorded = (await company.sql('SELECT key FROM stored_files')).map(({ key }) => key);
  expect(await keysOnDisk(turna, company)).toEqual(recorded.sort());
  await annotate(`${written.length - recorded.length} stray files were swept`);

  const inbox = await allMail(reader, 'inbox');
  expect(subjectsOf(inbox)).toEqual([...titlesOf('Gelen'), ...titlesOf('Giden')]);
  for (const { id, subject, attachments } of inbox) {
    expect((await reader.get(`/messages/${id}`)).bodyText).toBe(textOf(subject));
    if (subject.startsWith('Gelen'))
      expect(String(await reader.get(`/attachments/${attachments[0].id}`))).toBe(fileOf(subject));
  }
  const doubledTodos = 'SELECT message_id FROM todos GROUP BY 1 HAVING count(*) > 1';
  expect(await company.sql(doubledTodos)).toEqual([]);

  const said = await everyPage(reader, `/channels/${channel.id}/messages?`);
  expect(said.map(({ text }) => text).sort()).toEqual(titlesOf('Sohbet'));

  expect(subjectsOf(await allMail(writer, 'sent'))).toEqual(titlesOf('Giden'));
  // A kill between the relay's "250" and our note of it repeats a mail, byte for byte.
  const relayed = turna.catcher.mailsTo(OUTSIDER);
  const distinct = [...new Map(relayed.map((mail) => [String(mail.raw), mail])).values()];
  expect(subjectsOf(distinct)).toEqual(titlesOf('Giden'));
  for (const { subject, text } of distinct) expect(text.trim()).toBe(textOf(subject));
  await annotate(`The relay got ${relayed.length - distinct.length} repeats`);
});
