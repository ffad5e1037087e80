const BULK_HEADERS = ['list-id', 'list-unsubscribe', 'precedence', 'auto-submitted', 'x-autoreply'];

/** Whether a mail's headers say that a list or a program sent it. */
export const isBulk = (headers = {}) =>
  BULK_HEADERS.some((name) => name in headers && headers[name] !== 'no');
