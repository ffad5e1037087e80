import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { ImapFlow } from 'imapflow';
import { freePorts, homeFor, makeCertificate, untilListening } from './programs.js';

const PASSWORD = 'eski-şifre-42';

const configuration = ({ home, key, cert, port, tlsPort }) => `
base_dir = ${home}/run
state_dir = ${home}/state
log_path = ${home}/log
protocols = imap
listen = 127.0.0.1
ssl_cert = <${cert}
ssl_key = <${key}
disable_plaintext_auth = no
auth_failure_delay = 0
mail_location = maildir:~/Maildir
mail_fsync = never
passdb {
  driver = static
  args = password=${PASSWORD}
}
userdb {
  driver = static
  args = uid=nobody gid=nogroup home=${home}/mail/%u
}
service anvil {
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = ${tlsPort}
  }
}
`;

/** A private Dovecot on loopback, where any user name has a mailbox. `overrides` end its configuration. */
export async function startDovecot(overrides = '') {
  const home = await homeFor('dovecot');
  const [port, tlsPort] = await freePorts(2);
  const { key, cert } = await makeCertificate(home);
  await mkdir(join(home, 'mail'));
  await execa`chown nobody ${home}/mail`;
  await writeFile(
    join(home, 'dovecot.conf'),
    configuration({ home, key, cert, port, tlsPort }) + overrides,
  );
  const child = execa({ reject: false })`dovecot -F -c ${home}/dovecot.conf`;
  await untilListening(port, child);

  return {
    cert,
    tlsPort,
    accountOf: (username) => ({
      host: '127.0.0.1',
      port,
      security: 'none',
      username,
      password: PASSWORD,
    }),

    /** Runs `work` with the user's own IMAP client. */
    async as(user, work) {
      const client = new ImapFlow({
        host: '127.0.0.1',
        port,
        doSTARTTLS: false,
        auth: { user, pass: PASSWORD },
        logger: false,
      });
      await client.connect();
      return work(client).finally(() => client.logout());
    },

    async stop() {
      child.kill();
      await child;
      await rm(home, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
