import { useDelete, useList, useSave, useWrite } from './hooks.js';
import { http } from './http.js';

export const useMailboxes = () => useList('/admin/mailboxes');

export const useChangeMailbox = (id) =>
  useWrite((changes) => http.patch(`/admin/mailboxes/${id}`, changes));

export const useGroupAddresses = () => useList('/admin/group-addresses');

export const useSaveGroupAddress = (id) => useSave('/admin/group-addresses', id);

export const useDeleteGroupAddress = () => useDelete('/admin/group-addresses');
