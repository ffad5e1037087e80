import { once } from 'node:events';
import { SetupError } from './errors.js';

/** Starts a net.Server and resolves to its port. `setting` names what to change if that fails. */
export async function listen(server, { host, port, setting }) {
  try {
    await once(server.listen(port, host), 'listening');
    return server.address().port;
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'the port is taken' : error.code;
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${cause}). Free it, or set ${setting} to another port.`,
    );
  }
}
