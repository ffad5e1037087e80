import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { io } from 'socket.io-client';

/** Turna's API as one user. `get`, `post` and the like give the body and throw on a refusal; `call` never throws. */
export function createClient(url, token) {
  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isAnswer =
      headers.get('Content-Type')?.includes('json') && !headers.has('Content-Disposition');
    return { status, headers, body: isAnswer ? JSON.parse(bytes) : bytes };
  }

  const expectingSuccess = (method) => async (path, body) => {
    const answer = await call(method, path, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  const connect = (serverUrl = url) =>
    new Promise((resolve, reject) => {
      const socket = io(serverUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
      // A server that dies in the middle of the handshake causes no connect_error.
      socket.once('disconnect', (reason) => reject(new Error(reason)));
    });

  /** Sends a file ahead of its message, and gives the answer as `call` does. */
  function upload({ id = randomUUID(), content, ...names }) {
    const bytes = new Blob([content], { type: 'application/octet-stream' });
    return call('PUT', `/uploads/${id}?${new URLSearchParams(names)}`, bytes);
  }

  /** An upload that has announced its size, as a request for the caller to write to or break off. */
  const startUpload = (sizeBytes) =>
    request(`${url}/uploads/${randomUUID()}?fileName=dosya`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/octet-stream',
        'Content-Length': sizeBytes,
      },
    });

  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
    verb,
    expectingSuccess(verb.toUpperCase()),
  ]);
  return { token, call, connect, upload, startUpload, ...Object.fromEntries(verbs) };
}
