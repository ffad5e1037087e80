import axios from 'axios';
import { readToken, setToken } from './token.js';

const UNREACHABLE = {
  code: 'unreachable',
  message: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edin.',
};

/** Calls resolve to the answer's body, and reject with the server's `{ code, message, fields }`. */
export const http = axios.create({ timeout: 30_000 });

http.interceptors.request.use((request) => {
  if (readToken()) request.headers.Authorization = `Bearer ${readToken()}`;
  return request;
});

http.interceptors.response.use(
  (response) => response.data,
  ({ response }) => {
    const refusal = response?.data?.error ?? UNREACHABLE;
    if (response?.status === 401 && readToken()) setToken(null, refusal.message);
    return Promise.reject(Object.assign(new Error(), refusal));
  },
);
