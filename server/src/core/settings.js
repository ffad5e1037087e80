import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { SetupError } from './errors.js';

const text = z.string({ error: 'is missing' });
const url = (protocol, example) =>
  text.pipe(z.url({ protocol, error: `must be an address such as ${example}` }));
const port = (usual) =>
  z.coerce
    .number({ error: 'must be a port number' })
    .refine(
      (value) => Number.isInteger(value) && value >= 0 && value <= 65535,
      'must be a port number',
    )
    .default(usual);
const countUpTo = (most) => {
  const error = `must be a whole number from 1 to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(1, { error }).max(most, { error });
};
const networks = text
  .transform((list) => list.split(',').map((network) => network.trim()))
  .refine(
    (list) => list.every((network) => ipaddr.isValidCIDR(network)),
    'must be subnets such as 10.0.0.0/8,192.168.1.5/32',
  )
  .transform((list) => list.map((network) => ipaddr.parseCIDR(network)));
const isProxy = (name) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(name) ||
  // A bare number reads as an address, but is meant as a count of proxies. /0 would believe anyone.
  (!/^\d+$|\/0$/.test(name) && (ipaddr.isValid(name) || ipaddr.isValidCIDR(name)));
const proxies = text.refine(
  (list) => list.split(',').every((name) => isProxy(name.trim())),
  'must be loopback, or addresses and subnets such as 10.0.0.5,192.168.1.0/24',
);

const modelSchema = z.object({
  AI_URL: url(/^https?$/, 'http://127.0.0.1:8080/v1')
    .transform((address) => address.replace(/\/$/, ''))
    .refine((address) => address.endsWith('/v1'), 'must end in /v1')
    .optional(),
  AI_MODEL: text.optional(),
  AI_KEY: text.optional(),
  AI_CONCURRENCY: countUpTo(64).default(2),
  AI_TIMEOUT_SECONDS: countUpTo(300).default(60),
});

const folderSettings = { STORAGE_DIR: text };

const bucketSettings = {
  S3_URL: url(/^https?$/, 'https://s3.example.com/turna').refine(
    (address) => !/[@?#]/.test(address),
    "must be the bucket's address alone, without a password or a query",
  ),
  S3_ACCESS_KEY: text,
  S3_SECRET_KEY: text,
  S3_REGION: text.default('us-east-1'),
};

const schema = z.object({
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be an address such as postgres://user:password@host/turna',
  ),
  SECRET_KEY: text.min(32, 'must be 32 characters or more'),
  PUBLIC_URL: url(/^https?$/, 'https://turna.example.com').transform(
    (address) => new URL(address).origin,
  ),
  SMTP_URL: url(/^smtps?$/, 'smtp://127.0.0.1:25'),
  MAIL_FROM: text.includes('@', { error: 'must be a mail address' }),
  HOST: text.default('127.0.0.1'),
  PORT: port(4000),
  INBOUND_HOST: text.default('127.0.0.1'),
  INBOUND_PORT: port(2525),
  TRUSTED_PROXIES: proxies.optional(),
  MAIL_GATEWAY_ID: text.optional(),
  IMPORT_NETWORKS: networks.default([]),
  SMS_URL: url(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p')
    .refine(
      (address) => /\/send(sms)?(\?|$)/.test(address),
      "must end in Kannel's /cgi-bin/sendsms or Jasmin's /send",
    )
    .optional(),
  ...modelSchema.shape,
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export const settingNames = Object.keys({ ...schema.shape, ...folderSettings, ...bucketSettings });

/** Checks the environment, and names every setting that is missing or wrong. */
function read(wanted, environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = wanted.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
    throw new SetupError(['Turna cannot start with these settings:', ...lines].join('\n'));
  }
  return Object.freeze(data);
}

export function readSettings(environment) {
  // Half of a bucket's settings must not quietly leave the files on one machine.
  const usesBucket = Object.keys(bucketSettings).some((name) => environment[name]);
  return read(schema.extend(usesBucket ? bucketSettings : folderSettings), environment);
}

/** For a program that needs the assistant and nothing else. */
export const readModelSettings = (environment) => read(modelSchema, environment);
