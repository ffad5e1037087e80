import { selectOnline } from '../store/connection';
import { isUnanswered } from './ApiError';

/** The server's answer or, without a server, that of `fromDevice`. */
export async function askOrElse({ store }, ask, fromDevice) {
  try {
    if (selectOnline(store.getState())) return await ask();
  } catch (error) {
    if (!isUnanswered(error)) throw error;
  }
  return fromDevice();
}
