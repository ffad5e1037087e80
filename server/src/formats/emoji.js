const ONE_EMOJI = /^\p{RGI_Emoji}$/v;
const AS_PICTURE = '\uFE0F';

/** The standard spelling of a single emoji, or nothing. Keyboards differ on the invisible selector. */
export const standardEmoji = (typed) =>
  [typed, typed + AS_PICTURE, typed.replaceAll(AS_PICTURE, '')].find((spelling) =>
    ONE_EMOJI.test(spelling),
  );
