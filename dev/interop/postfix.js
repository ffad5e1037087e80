import { cp, mkdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { homeFor, makeCertificate } from './programs.js';

const EXAMPLE = new URL('../../deploy/postfix/', import.meta.url);

/**
 * A private Postfix with the example configuration. Only paths and ports are changed, and what would
 * leave loopback: it has no milter, looks up no name, and sends all outside mail to `worldPort`.
 */
export async function startPostfix({ publicPort, relayPort, inboundPort, worldPort }) {
  const home = await homeFor('postfix');
  const etc = join(home, 'etc');
  const { key, cert } = await makeCertificate(home);
  const postconf = (...words) => execa('postconf', ['-c', etc, ...words]);
  await cp(EXAMPLE, etc, { recursive: true });
  await mkdir(join(home, 'queue'));

  async function rewrite(name, change) {
    const path = join(etc, name);
    await writeFile(path, change(await readFile(path, 'utf8')));
    // Postfix waits for a file to be a second old before it reads it.
    await utimes(path, 0, 0);
  }

  const overrides = {
    queue_directory: `${home}/queue`,
    data_directory: `${home}/data`,
    maillog_file: `${home}/log`,
    maillog_file_prefixes: home,
    inet_interfaces: '127.0.0.1',
    inet_protocols: 'ipv4',
    relayhost: `[127.0.0.1]:${worldPort}`,
    smtp_dns_support_level: 'disabled',
    smtpd_peername_lookup: 'no',
    smtpd_milters: '',
    smtpd_tls_chain_files: `${key} ${cert}`,
  };
  await rewrite('main.cf', (text) => text.replace(':2525', `:${inboundPort}`));
  const { stdout: stockFolder } = await postconf('-h', 'meta_directory');
  const stock = await readFile(join(stockFolder, 'master.cf.proto'), 'utf8');
  await rewrite(
    'master.cf',
    (ours) =>
      stock.replace(/^smtp(?= +inet)/m, `127.0.0.1:${publicPort}`) +
      ours.replace(':10587', `:${relayPort}`),
  );
  await postconf('-F', '*/*/chroot=n');
  await postconf('-e', ...Object.entries(overrides).map((setting) => setting.join('=')));
  await execa`postfix -c ${etc} start`.catch(async (cause) => {
    throw new Error(await readFile(overrides.maillog_file, 'utf8'), { cause });
  });

  return {
    flush: () => execa`postqueue -c ${etc} -f`,
    queue: async () => (await execa`postqueue -c ${etc} -j`).stdout,
    async stop() {
      await execa`postfix -c ${etc} stop`;
      await rm(home, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
