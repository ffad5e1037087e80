import { Refusal } from '../core/errors.js';
import { pingDatabase } from '../repositories/health.js';

export async function checkHealth({ db }) {
  await pingDatabase(db.registry).catch(() => {
    throw new Refusal(503, 'unavailable', 'Veritabanına ulaşılamıyor');
  });
  return { service: 'turna', status: 'ready' };
}
