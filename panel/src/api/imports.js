import { importLimits } from '@turna/common/limits';
import pRetry from 'p-retry';
import { useList, useWrite } from './hooks.js';
import { http } from './http.js';

const { partBytes } = importLimits;
const POLL_MS = 1500;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export const isUnderWay = ({ state }) => ['uploading', 'running'].includes(state);

const importsOf = (userId) => `/admin/mailboxes/${userId}/imports`;

export const useImports = (userId) => useList(importsOf(userId), { refetchInterval: POLL_MS });

/** Each mailbox's running or newest import. */
export const useLatestImports = () =>
  useList('/admin/imports', {
    refetchInterval: ({ state }) => Boolean(state.data?.items.some(isUnderWay)) && POLL_MS,
  }).data ?? [];

/** A company's mailboxes come from one host, so it is typed once. */
export function useLastHost() {
  const [newest] = useLatestImports()
    .filter(({ kind }) => kind === 'imap')
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  const { host, port = 993, security = 'tls' } = newest?.source ?? {};
  return { host, port, security };
}

export const startImapImport = (userId, account) => http.post(`${importsOf(userId)}/imap`, account);

export const useStartImapImport = (userId) =>
  useWrite((account) => startImapImport(userId, account));

const stopImport = (id) => http.post(`/admin/imports/${id}/stop`);

export const useStopImport = () => useWrite(stopImport);

async function sendParts(id, file) {
  const options = {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
  for (let at = 0; at < file.size; at += partBytes) {
    const part = file.slice(at, at + partBytes);
    await pRetry(() => http.put(`/admin/imports/${id}/parts/${at / partBytes}`, part, options), {
      retries: 6,
      shouldRetry: ({ error }) => ['unreachable', 'unavailable'].includes(error.code),
    });
  }
}

async function sendMbox(userId, file) {
  const described = { fileName: file.name, sizeBytes: file.size };
  const { id } = await http.post(`${importsOf(userId)}/mbox`, described);
  const askBeforeLeaving = (event) => event.preventDefault();
  window.addEventListener('beforeunload', askBeforeLeaving);
  try {
    await sendParts(id, file);
  } catch (refusal) {
    // These two have ended the import, whose own row says why.
    if (['invalid', 'conflict'].includes(refusal.code)) return;
    await stopImport(id);
    throw refusal;
  } finally {
    window.removeEventListener('beforeunload', askBeforeLeaving);
  }
}

export const useSendMbox = (userId) => useWrite((file) => sendMbox(userId, file));

export const useImportCalendar = (userId) =>
  useWrite((file) =>
    http.postForm(`${importsOf(userId)}/calendar`, { file }, { timeout: UPLOAD_TIMEOUT_MS }),
  );
