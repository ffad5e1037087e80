import { EventEmitter } from 'node:events';
import { startAssistant } from './assistant/startAssistant.js';
import { openDatabase } from './core/database.js';
import { createRateLimits } from './core/rateLimits.js';
import { createSecrets } from './core/secrets.js';
import { startParsers } from './formats/parsers.js';

/** Everything that services work with. Each service function takes it as its first argument. */
export function createContext({ settings, gateways, log }) {
  const events = new EventEmitter();
  const onCommitted = (event, atHand) => events.emit('committed', event, atHand);
  const db = openDatabase({ url: settings.DATABASE_URL, log, onCommitted });
  const secrets = createSecrets(settings.SECRET_KEY);
  const parsers = startParsers(log);
  const assistant = startAssistant(gateways.modelServer, log);

  return {
    settings,
    gateways,
    log,
    events,
    db,
    secrets,
    parsers,
    rateLimits: createRateLimits({ pool: db.pool, secrets }),
    assistant,
    close: () => Promise.all([parsers.close(), assistant.close(), db.close()]),
  };
}
