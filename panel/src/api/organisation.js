import { useRead } from './hooks.js';

export const useStorageUse = () => useRead('/admin/storage');
