import axios from 'axios';
import { connectionChanged } from '../store/connection';
import { commonText } from '../strings/common';
import { ApiError, tooSlow, unreachable } from './ApiError';

const TIMEOUT_MS = 30_000;
const HEALTH = '/health';
const HEALTH_TIMEOUT_MS = 10_000;
// What a proxy answers while the server behind it is away.
const PROXY_STATUSES = [502, 503, 504];

/** For an answer that takes long to make. Given no timeout, iOS would use its own of a minute. */
export const PATIENT = { timeout: 60 * 60_000 };

const withDeadline = (config) => ({
  ...config,
  deadline: Date.now() + (config.timeout || Infinity),
});

// Android reports a timeout as any other network error.
const timedOut = ({ code, response, config }) =>
  response ? response.status === 504 : code === 'ETIMEDOUT' || Date.now() >= config?.deadline;

/** Resolves to whether the server is there. As any call does, it records that in the store. */
export const probeServer = (http) =>
  http.get(HEALTH, { timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );

/** An axios client whose calls resolve to the answer's body, and reject with an ApiError. */
export function createHttp({ services, store, serverUrl, token, onSessionEnded }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter: services.httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function onAnswer(response) {
    store.dispatch(connectionChanged(true));
    return response.data;
  }

  async function onFailure(failure) {
    if (axios.isCancel(failure)) throw failure;
    // Taken for offline, a call that is only slow would be repeated for ever.
    if (timedOut(failure) && failure.config.url !== HEALTH && (await probeServer(http)))
      throw tooSlow();

    const { status, data } = failure.response ?? {};
    const answered = Boolean(data?.error?.code || (status && !PROXY_STATUSES.includes(status)));
    store.dispatch(connectionChanged(answered));
    if (!answered) throw unreachable();

    const error = new ApiError({ message: commonText.wentWrong, ...data?.error, status });
    // Without a stated reason, assume the one that keeps unsent work.
    if (status === 401 && token) onSessionEnded(error.code ?? 'expired');
    throw error;
  }

  http.interceptors.request.use(withDeadline);
  http.interceptors.response.use(onAnswer, onFailure);
  return http;
}
