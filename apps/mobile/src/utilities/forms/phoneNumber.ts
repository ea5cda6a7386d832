import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

/** Converts a national or international number to E.164, or returns null when it is not valid. */
export function normalizePhoneNumber(text: string, countryCode: string | null): string | null {
  const defaultCountry = countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  // The parser stops at a narrow no-break space, which French documents put between digit pairs.
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, " "), defaultCountry);
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Formats an E.164 number for the phone field, with its calling code so that it survives a new pitch. */
export function formatPhoneNumberInput(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
