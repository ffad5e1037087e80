/** A refusal's message, which for a lock also says how long it lasts. */
export const wordsOf = ({ code, message, retryAfter }) =>
  code === 'locked'
    ? `${message}. ${Math.ceil(retryAfter / 60)} dakika sonra yeniden deneyin.`
    : message;
