import { selectOnline } from '../store/connection';
import { isUnreachable } from './ApiError';

/** The server's answer or, without a server, that of `fromDevice`. */
export async function askOrElse({ store }, ask, fromDevice) {
  try {
    if (selectOnline(store.getState())) return await ask();
  } catch (error) {
    if (!isUnreachable(error)) throw error;
  }
  return fromDevice();
}
