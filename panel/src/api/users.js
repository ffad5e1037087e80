import { useMutation } from '@tanstack/react-query';
import { postFile } from './files.js';
import { useList, useSave, useWrite } from './hooks.js';
import { http } from './http.js';

// Locks run out by the clock.
export const useUsers = () => useList('/admin/users', { refetchInterval: 60_000 });

export const useAddUser = () => useSave('/admin/users');

export const useChangeUser = (id) =>
  useWrite((changes) => http.patch(`/admin/users/${id}`, changes));

export const useUserAction = (id) =>
  useWrite(({ action, ...body }) => http.post(`/admin/users/${id}/${action}`, body));

export const useMailLinks = () => useWrite(() => http.post('/admin/users/mail-links'));

export const usePreviewImport = () =>
  useMutation({ mutationFn: (file) => postFile('/admin/users/import', file, { preview: true }) });

export const useImportUsers = () =>
  useWrite(({ file, mailLinks }) => postFile('/admin/users/import', file, { mailLinks }));
