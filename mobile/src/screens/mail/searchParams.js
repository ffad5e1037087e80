import { addDays } from '@turna/common/days';
import { day, id } from '@turna/common/schemas/fields';
import { searchText } from '../../strings/mail';

export const NO_PERIOD = { days: undefined, from: undefined, to: undefined };
export const NO_FILTERS = {
  ...NO_PERIOD,
  folderId: undefined,
  hasAttachment: undefined,
  flagged: undefined,
};

/** The filters that a Search screen's address names. Whatever makes no sense is ignored. */
export function filtersOf(params, today) {
  const isRecent = Object.hasOwn(searchText.periods, params.days);
  return {
    folderId: id.safeParse(params.folderId).data,
    from: isRecent ? addDays(today, 1 - params.days) : day.safeParse(params.from).data,
    to: day.safeParse(params.to).data,
    hasAttachment: params.hasAttachment ? true : undefined,
    flagged: params.flagged ? true : undefined,
  };
}
