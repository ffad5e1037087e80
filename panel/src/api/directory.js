import { postFile } from './files.js';
import { useDelete, useList, useSave, useWrite } from './hooks.js';

export const useGroups = () => useList('/contact-groups');

export const useSaveGroup = (id) => useSave('/admin/groups', id);

export const useDeleteGroup = () => useDelete('/admin/groups');

export const useContacts = () => useList('/admin/contacts');

export const useSaveContact = (id) => useSave('/admin/contacts', id);

export const useDeleteContact = () => useDelete('/admin/contacts');

export const useImportContacts = () => useWrite((file) => postFile('/admin/contacts/import', file));
