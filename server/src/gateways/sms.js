const TIMEOUT_MS = 10_000;

const KANNEL = { textParameter: 'text', accepted: 202 };
const JASMIN = { textParameter: 'content', accepted: 200 };

/**
 * Sends ASCII text through the organisation's Kannel (…/cgi-bin/sendsms) or Jasmin (…/send).
 * The address holds the gateway's password, so it is never logged.
 */
export function createSmsGateway(address) {
  const dialect = new URL(address).pathname.endsWith('/sendsms') ? KANNEL : JASMIN;

  return {
    async send(to, text) {
      const url = new URL(address);
      url.searchParams.set('to', to);
      url.searchParams.set(dialect.textParameter, text);
      const response = await fetch(url, {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status !== dialect.accepted) {
        throw Object.assign(new Error('The SMS gateway refused'), {
          code: `SMS_${response.status}`,
        });
      }
    },
  };
}
