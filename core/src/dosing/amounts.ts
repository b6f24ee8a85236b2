export type ParsedAmount = { ok: true; value: number } | { ok: false; message: string };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// `1,000` is a thousand in London and one in Berlin, and `1.000` is the other way round.
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NOT_POSITIVE = 'Amount must be more than 0.';

function whyNotANumber(typed: string): string {
  if (typed === '') return 'Amount is required.';
  if (/^[-−–]/.test(typed)) return NOT_POSITIVE;
  if (/[/¼-¾⅐-⅞]/.test(typed)) return 'Amount must be written as a decimal, not as a fraction.';
  if (/^[\d.,\s']+$/.test(typed)) return 'Amount must be one number, with no spaces or thousands separators.';
  return 'Amount must be a number in digits only. The unit has its own field.';
}

export function parseAmount(text: string): ParsedAmount {
  const typed = text.trim();
  if (!DECIMAL.test(typed)) return { ok: false, message: whyNotANumber(typed) };
  const value = Number(typed.replace(',', '.'));
  if (THOUSANDS_OR_DECIMAL.test(typed)) {
    const thousands = typed.replace(/[.,]/, '');
    return {
      ok: false,
      message: `Amount ${typed} is ambiguous: it could mean ${thousands} or ${value}. Type ${thousands} or ${amountAsTyped(value)}.`,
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
  const text = String(value ?? '');
  return THOUSANDS_OR_DECIMAL.test(text) ? `${text}0` : text;
}

const COUNTED_UNITS = /^(tablet|capsule|unit|drop|sachet|vial)s$/;

/** `12.5 mg`, `1 tablet` */
export function formatAmount(value: number, unit = ''): string {
  return `${value} ${value === 1 ? unit.replace(COUNTED_UNITS, '$1') : unit}`.trim();
}
