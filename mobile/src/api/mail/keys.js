export const mailKeys = {
  folders: ['mail', 'folders'],
  lists: ['mail', 'list'],
  list: (filter) => ['mail', 'list', filter],
  rows: ['mail', 'row'],
  row: (id) => ['mail', 'row', id],
  draft: (id) => ['mail', 'draft', id],
  conversations: ['mail', 'conversation'],
  conversation: (id) => ['mail', 'conversation', id],
  searches: ['mail', 'search'],
  search: (params) => ['mail', 'search', params],
  // Outside the "mail" topic: a body does not change, so hints need not fetch it again.
  body: (id) => ['mailBody', id],
  bodies: ['mailBody'],
};
