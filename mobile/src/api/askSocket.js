import { ApiError, tooSlow, unreachable } from './ApiError';
import { probeServer } from './http';

const TIMEOUT_MS = 10_000;

/** Emits an event and resolves to its acknowledgement. It rejects as an HTTP call would. */
export async function askSocket({ socket, http }, event, payload) {
  // Socket.IO would buffer it and send it later, behind the outbox's back.
  if (!socket.connected) throw unreachable();
  const askedOn = socket.id;

  async function onSilence() {
    if (socket.id !== askedOn || !(await probeServer(http))) throw unreachable();
    // The connection may have died unnoticed, as on a move from Wi-Fi to mobile data.
    if (socket.id === askedOn) socket.disconnect().connect();
    throw tooSlow();
  }

  const answer = await socket.timeout(TIMEOUT_MS).emitWithAck(event, payload).catch(onSilence);
  if (answer.error) throw new ApiError(answer.error);
  return answer;
}
