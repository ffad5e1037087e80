import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { listen } from '../../src/core/listen.js';
import { createSmsGateway } from '../../src/gateways/sms.js';

const requests = [];
const gateway = createServer((request, response) => {
  const query = Object.fromEntries(new URL(request.url, 'http://gateway').searchParams);
  requests.push(query);
  response.writeHead(Number(query.answer), { Connection: 'close' }).end();
});
const port = await listen(gateway, { host: '127.0.0.1', port: 0 });
afterAll(() => gateway.close());

const send = (path, answer) =>
  createSmsGateway(`http://127.0.0.1:${port}${path}?username=u&answer=${answer}`).send(
    '+905320000000',
    'Kod: 1 & 2',
  );

test("Kannel gets the text as 'text' and accepts with 202", async () => {
  await send('/cgi-bin/sendsms', 202);
  expect(requests.at(-1)).toMatchObject({ username: 'u', to: '+905320000000', text: 'Kod: 1 & 2' });
  await expect(send('/cgi-bin/sendsms', 403)).rejects.toMatchObject({ code: 'SMS_403' });
});

test("Jasmin gets it as 'content' and accepts with 200", async () => {
  await send('/send', 200);
  expect(requests.at(-1)).toMatchObject({ content: 'Kod: 1 & 2' });
  await expect(send('/send', 412)).rejects.toMatchObject({ code: 'SMS_412' });
});
