const FREE_PATTERN = /^(free|gratuit)$/i;
const IGNORED_PATTERN = /[\s'’€$£¥฿]/g;
// A separator before exactly three digits groups thousands; one before one or two digits is decimal.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Parses an amount typed with either decimal separator. Returns null when `text` is not an amount. */
export function parseEntryFee(text: string): number | null {
  const compactText = text.replace(IGNORED_PATTERN, "");
  if (FREE_PATTERN.test(compactText)) return 0;
  const [, integerPart, fractionPart] = AMOUNT_PATTERN.exec(compactText) ?? [];
  if (!integerPart) return null;
  return Number(`${integerPart.replace(/[.,]/g, "")}.${fractionPart || "0"}`);
}

/** Formats `amount` for the fee field, with the decimal separator of `locale`. */
export function formatEntryFeeInput(amount: number, locale: string): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(locale, { useGrouping: false, minimumFractionDigits }).format(amount);
}
