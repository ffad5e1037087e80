import { useList, useWrite } from './hooks.js';
import { http } from './http.js';

export const useMailboxes = () => useList('/admin/mailboxes');

export const useChangeMailbox = (id) =>
  useWrite((changes) => http.patch(`/admin/mailboxes/${id}`, changes));
