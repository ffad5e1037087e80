import { createHook } from 'node:async_hooks';
import net from 'node:net';
import { expect, vi } from 'vitest';

const ADDRESS_SETTINGS = ['DATABASE_URL', 'SMTP_URL', 'SMS_URL', 'AI_URL', 'S3_URL'];

function addressOf(call) {
  const [target, host] = call.flat();
  return typeof target === 'object' ? `${target.host}:${target.port}` : `${host}:${target}`;
}

/** Notes all that this process sends to the network from now on. */
export function recordConnections() {
  // Every TCP client in Node ends up here: http, fetch, TLS, pg and nodemailer alike.
  const connects = vi.spyOn(net.Socket.prototype, 'connect');
  const lookUps = [];
  // UDP, and DNS queries other than a plain look-up.
  const datagrams = [];
  const hook = createHook({
    init(_id, type, _cause, request) {
      if (type === 'GETADDRINFOREQWRAP') lookUps.push(request);
      if (/^(UDPSEND|QUERY|GETNAMEINFO)/.test(type)) datagrams.push(type);
    },
  }).enable();

  return {
    /** Each address in the settings was connected to, as was the old IMAP host, and nothing else. */
    expectOnlyThoseOf(turna, oldHost) {
      const named = ADDRESS_SETTINGS.flatMap((name) => turna.environment[name] ?? []).map(
        (url) => new URL(url),
      );
      const thisTestsOwn = [new URL(turna.url).host, `127.0.0.1:${turna.inboundPort}`];
      expect(new Set(connects.mock.calls.map(addressOf))).toEqual(
        new Set([
          ...named.map((url) => `${url.hostname}:${url.port || 5432}`),
          addressOf([oldHost.address]),
          ...thisTestsOwn,
        ]),
      );
      const isNamed = (name) => named.some((url) => url.hostname === name);
      expect(lookUps.map((request) => request.hostname).filter((name) => !isNamed(name))).toEqual(
        [],
      );
      expect(datagrams).toEqual([]);
    },

    stop() {
      connects.mockRestore();
      hook.disable();
    },
  };
}
