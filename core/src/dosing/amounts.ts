import { plainDigits, readNumber, writeNumber } from '../numbers';

export type ParsedAmount = { ok: true; value: number } | { ok: false; message: string };

const NOT_POSITIVE = 'Amount must be more than 0.';

function whyNotANumber(typed: string): string {
  if (typed === '') return 'Amount is required.';
  if (/^[-−–]/.test(typed)) return NOT_POSITIVE;
  if (/[/¼-¾⅐-⅞]/.test(typed)) return 'Amount must be a decimal, not a fraction.';
  if (/^[\d.,\s']+$/.test(typed)) return 'Amount must be one number, with no spaces or thousands separators.';
  return 'Amount must be a number in digits only. The unit has its own field.';
}

export function parseAmount(text: string): ParsedAmount {
  const typed = plainDigits(text);
  const number = readNumber(typed);
  const value = number?.grouped ? number.ifDecimal : number?.value;
  if (value === undefined) return { ok: false, message: whyNotANumber(typed) };
  if (number?.grouped) {
    const thousands = number.value;
    return {
      ok: false,
      message: `Amount ${typed} could mean ${thousands} or ${value}. Type ${thousands} or ${amountAsTyped(value)}.`,
    };
  }
  return value > 0 ? { ok: true, value } : { ok: false, message: NOT_POSITIVE };
}

/** A blank is absent, not 0. */
export function parseOptionalAmount(text: string): ParsedAmount | { ok: true; value: undefined } {
  return text.trim() === '' ? { ok: true, value: undefined } : parseAmount(text);
}

/** Text for a field, which `parseAmount` reads back as the same number. */
export function amountAsTyped(value: number | undefined): string {
  return value === undefined ? '' : writeNumber(value);
}

const COUNTED_UNITS = /^(tablet|capsule|unit|drop|sachet|vial)s$/;

/** `12.5 mg`, `1 tablet` */
export function formatAmount(value: number, unit = ''): string {
  return `${value} ${value === 1 ? unit.replace(COUNTED_UNITS, '$1') : unit}`.trim();
}
