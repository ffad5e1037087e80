import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { S3mini } from 's3mini';
import { freePorts, homeFor, untilListening } from './programs.js';

const PARTS = ['master', 'volume', 'filer', 's3'];
const PORT_FLAGS = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

function identity(name, actions) {
  const credentials = [{ accessKey: name, secretKey: randomBytes(16).toString('hex') }];
  return { name, credentials, actions };
}

/** A private SeaweedFS on loopback. `settings` name its one bucket, and a key that can do no more than use it. */
export async function startSeaweed() {
  const home = await homeFor('weed');
  const numbers = await freePorts(PORT_FLAGS.length);
  const ports = Object.fromEntries(PORT_FLAGS.map((flag, at) => [flag, numbers[at]]));
  const identities = [
    identity('operator', ['Admin']),
    identity('turna', ['Read:turna', 'Write:turna', 'List:turna']),
  ];
  const [operator, turna] = identities.flatMap(({ credentials }) => credentials);
  await writeFile(join(home, 's3.json'), JSON.stringify({ identities }));

  const flags = {
    ...ports,
    dir: home,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'filer.localSocket': join(home, 'filer.sock'),
    s3: true,
    's3.config': join(home, 's3.json'),
    's3.localSocket': join(home, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const child = execa(
    'weed',
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    {
      cwd: home,
      env: { PATH: process.env.PATH, HOME: home, TMPDIR: home },
      extendEnv: false,
      reject: false,
    },
  );
  await untilListening(ports['s3.port'], child);
  const endpoint = `http://127.0.0.1:${ports['s3.port']}/turna`;
  const s3 = new S3mini({
    endpoint,
    accessKeyId: operator.accessKey,
    secretAccessKey: operator.secretKey,
  });
  await s3.createBucket();
  // It answers before its volume server has joined, and takes no file until then.
  while (child.exitCode === null && !(await s3.putObject('ready', 'ready').catch(() => false)))
    await sleep(200);

  return {
    settings: { S3_URL: endpoint, S3_ACCESS_KEY: turna.accessKey, S3_SECRET_KEY: turna.secretKey },
    /** It then takes connections and answers none, like a machine that hangs. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
    async stop() {
      child.kill('SIGKILL');
      await child;
      await rm(home, { recursive: true, force: true });
      // No flag moves these.
      for (const part of PARTS)
        await rm(`/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`, { force: true });
    },
  };
}
