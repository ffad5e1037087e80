export const mailKeys = {
  folders: ['mail', 'folders'],
  lists: ['mail', 'list'],
  list: (filter) => ['mail', 'list', filter],
  row: (id) => ['mail', 'row', id],
  // Outside the "mail" topic: a body does not change, so hints need not fetch it again.
  body: (id) => ['mailBody', id],
};
