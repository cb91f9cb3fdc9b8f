import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// The US and Canada share one numbering plan, so either reads the other's numbers.
const parse = (text: string) => parsePhoneNumberFromString(text, 'US');
const NORTH_AMERICA = '1';
const DIGITS_WITH_AREA_CODE = 10;

/** A typed number as a card keeps it, or null if it couldn't be dialled from anywhere. */
export function normalizePhone(typed: string): string | null {
  const number = parse(typed.replace(/\bposte\b/i, 'ext'));
  if (!number?.isPossible()) return null;
  const lacksAreaCode =
    number.countryCallingCode === NORTH_AMERICA &&
    number.nationalNumber.length < DIGITS_WITH_AREA_CODE;
  return lacksAreaCode ? null : number.getURI().replace('tel:', '');
}

export function formatPhone(phone: string): string {
  const number = parse(phone);
  if (!number) return phone;
  return number.format(number.countryCallingCode === NORTH_AMERICA ? 'NATIONAL' : 'INTERNATIONAL');
}
