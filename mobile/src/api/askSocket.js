import { ApiError, unreachable } from './ApiError';

const TIMEOUT_MS = 10_000;

/** Emits an event and resolves to its acknowledgement. It rejects as an HTTP call would. */
export async function askSocket(socket, event, payload) {
  // Socket.IO would buffer it and send it later, behind the outbox's back.
  if (!socket.connected) throw unreachable();
  const answer = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(unreachable()));
  if (answer.error) throw new ApiError(answer.error);
  return answer;
}
