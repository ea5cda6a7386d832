import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Formats `e164Number` in national form when it belongs to `regionCode`, else with its calling code. */
export function formatPhoneNumber(e164Number: string, regionCode: string | null | undefined): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
