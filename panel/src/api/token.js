import { useSyncExternalStore } from 'react';

const KEY = 'turna.token';
const listeners = new Set();

// Kept by the tab only, so that closing it leaves no way in on a shared computer.
export const readToken = () => sessionStorage.getItem(KEY);

let endedBecause = null;

/** Why the last session ended by itself, in the server's words. */
export const readEnding = () => endedBecause;

export function setToken(token, reason = null) {
  if (token) sessionStorage.setItem(KEY, token);
  else sessionStorage.removeItem(KEY);
  endedBecause = reason;
  listeners.forEach((listener) => listener());
}

export function onTokenChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useToken = () => useSyncExternalStore(onTokenChange, readToken);
