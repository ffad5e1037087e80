import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The number in E.164, or null if it cannot be dialled. Without a country code it is Turkish. */
export function toE164(typed) {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'TR', extract: false });
  return number?.isValid() ? number.number : null;
}
