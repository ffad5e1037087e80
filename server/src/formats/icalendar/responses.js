/** iCalendar's PARTSTAT for each of Turna's responses. */
export const PARTSTATS = {
  needsAction: 'NEEDS-ACTION',
  accepted: 'ACCEPTED',
  tentative: 'TENTATIVE',
  declined: 'DECLINED',
};

export const responseOf = (partstat = '') =>
  Object.keys(PARTSTATS).find((response) => PARTSTATS[response] === partstat.toUpperCase()) ??
  'needsAction';
