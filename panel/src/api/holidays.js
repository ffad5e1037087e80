import { useDelete, useList, useSave } from './hooks.js';

export const useHolidays = (year) => useList(`/holidays?from=${year}-01-01&to=${year}-12-31`);

export const useSaveHoliday = (date) => useSave('/admin/holidays', date);

export const useDeleteHoliday = () => useDelete('/admin/holidays');

export const useFillHolidays = () => useSave('/admin/holidays/fill');
