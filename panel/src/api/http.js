import axios from 'axios';

const UNREACHABLE = {
  code: 'unreachable',
  message: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edin.',
};

/** Calls resolve to the answer's body, and reject with the server's `{ code, message, fields }`. */
export const http = axios.create({ timeout: 30_000 });

http.interceptors.response.use(
  (response) => response.data,
  (failure) =>
    Promise.reject(Object.assign(new Error(), failure.response?.data?.error ?? UNREACHABLE)),
);
