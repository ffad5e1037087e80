import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { listen } from '@turna/server/core/listen';

function answerTo(command, mail) {
  const size = Buffer.byteLength(mail);
  const answers = [
    [/^CAPABILITY/, 'CAPABILITY IMAP4rev1'],
    [/^LIST "" ""/, 'LIST (\\Noselect) "/" ""'],
    [/^LIST/, 'LIST () "/" INBOX'],
    [/^EXAMINE/, '1 EXISTS', 'OK [UIDVALIDITY 1] Valid'],
    [/^UID SEARCH/, 'SEARCH 1'],
    [/^UID FETCH .*BODY/, `1 FETCH (UID 1 BODY[] {${size}}\r\n${mail})`],
    [/^UID FETCH/, `1 FETCH (UID 1 FLAGS () RFC822.SIZE ${size})`],
  ];
  return answers.find(([asked]) => asked.test(command))?.slice(1) ?? [];
}

/** Just enough of an IMAP server, on loopback, to hand over one `mail` to any login. */
export async function startOldMailHost() {
  const oldHost = { mail: '' };
  const server = createServer((socket) => {
    socket.write('* OK Ready\r\n');
    createInterface(socket)
      .on('error', () => {})
      .on('line', (line) => {
        const [tag, ...command] = line.split(' ');
        for (const answer of answerTo(command.join(' '), oldHost.mail))
          socket.write(`* ${answer}\r\n`);
        socket.write(`${tag} OK Done\r\n`);
      });
  });
  const port = await listen(server, { host: '127.0.0.1', port: 0 });

  return Object.assign(oldHost, {
    address: { host: '127.0.0.1', port, security: 'none' },
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
