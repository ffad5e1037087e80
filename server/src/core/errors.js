/** A refusal that the caller may read: an HTTP status, a stable code and a Turkish message. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** A fault in how Turna was set up. Its message, in English, tells the operator what to do. */
export class SetupError extends Error {
  name = 'SetupError';
}

/** Work that was broken off because the server is stopping. As a job, it runs again later. */
export class ServerStopping extends Error {
  name = 'ServerStopping';
}

export const invalid = (field, message) =>
  new Refusal(400, 'invalid', message, { fields: { [field]: message } });

export const forbidden = (message) => new Refusal(403, 'forbidden', message);

export const notFound = (message = 'Aradığınız kayıt bulunamadı') =>
  new Refusal(404, 'notFound', message);

export const conflict = (message) => new Refusal(409, 'conflict', message);

/** The caller chose an id for a new thing, and something else has it. */
export const idTaken = () => conflict('Bu kimlik başka bir kayda ait');

export const tooLarge = (message) => new Refusal(413, 'tooLarge', message);

export const tooOften = (
  waitMs,
  message = 'Çok fazla deneme yapıldı. Biraz sonra tekrar deneyin.',
) => new Refusal(429, 'tooOften', message, { retryAfter: Math.ceil(waitMs / 1000) });

export const unavailable = () =>
  new Refusal(503, 'unavailable', 'Sunucu şu anda yanıt veremiyor. Biraz sonra tekrar deneyin.');

// Ours, the system's, the bucket's, and PostgreSQL's for a lost connection, a lack of resources,
// a database that takes no connections, its operator's time limits and a shutdown.
const OUTAGE_CODE =
  /^(unavailable|E[A-Z]+|EAI_AGAIN|S3_.+|0800\d|53\d00|55000|55P03|57014|57P0\d)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Whether the network, the disk or the database failed, so that the same work may succeed later. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error?.code) || OUTAGE_MESSAGE.test(error?.message);

/** What the caller is told of any error. Anything but a Refusal is logged and told in general words. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  if (isOutage(error)) return unavailable();
  return new Refusal(500, 'internal', 'Bir sorun oluştu. Lütfen tekrar deneyin.');
}

/** The input as a zod schema reads it, or a 400 that names each wrong field. */
export function validated(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const issues = error.issues.slice(0, 20);
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  throw new Refusal(400, 'invalid', issues[0].message, { fields });
}
