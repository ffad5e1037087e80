// Written out, since Tailwind keeps only the class names that it finds whole.
export const TONES = {
  accent: 'bg-accentSoft text-accentText',
  violet: 'bg-violetSoft text-violet',
  success: 'bg-successSoft text-success',
  warning: 'bg-warningSoft text-warning',
  blue: 'bg-blueSoft text-blue',
  danger: 'bg-dangerSoft text-danger',
  plain: 'bg-raised text-textSoft',
};
