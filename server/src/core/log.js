import pino from 'pino';

// An error's message can quote a mail, an address or a query's values, so only its kind and place are logged.
function withoutMessage(error) {
  const stack = String(error?.stack ?? '').replace(error?.message, '');
  return {
    type: error?.name,
    code: error?.code ?? error?.cause?.code,
    frames: stack.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

export const createLog = (level, destination) =>
  pino({ level, base: undefined, serializers: { err: withoutMessage } }, destination);
