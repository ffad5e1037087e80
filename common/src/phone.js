import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The number in E.164, or null if it cannot be dialled. Without a country code it is Turkish. */
export function toE164(typed) {
  // A number copied from a phone's address book comes between invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, '');
  const number = parsePhoneNumberFromString(visible, { defaultCountry: 'TR', extract: false });
  return number?.isValid() ? number.number : null;
}

export const formatPhone = (e164) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
