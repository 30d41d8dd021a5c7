/** Blank text has neither a value nor an error. */
export interface ParsedQuantity {
  value?: number;
  error?: string;
}

export interface QuantityRule {
  maximum: number;
  unit: string;
}

export const MILLION = 1_000_000n;

const MAX_DECIMAL_COUNT = 6;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
// "1.250" and "1,2500" can be decimals or thousands.
const AMBIGUOUS_PATTERN = /^[1-9]\d*[.,]\d{3,}$/;

/**
 * Reads a positive number with a decimal point or comma. "1,250" is 1250 where `rule.maximum`
 * allows thousands, and 1.25 elsewhere.
 */
export function parseQuantity(text: string, rule: QuantityRule): ParsedQuantity {
  const allowsThousands = rule.maximum >= 1000;
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {};
  }
  const isGrouped = allowsThousands && COMMA_GROUPED_PATTERN.test(trimmedText);
  if (allowsThousands && !isGrouped && AMBIGUOUS_PATTERN.test(trimmedText)) {
    return { error: 'Use only digits, like 1250.' };
  }
  const decimalText = isGrouped ? trimmedText.replaceAll(',', '') : trimmedText;
  if (!DECIMAL_PATTERN.test(decimalText)) {
    return { error: 'Enter a number above 0.' };
  }
  return validateQuantity(Number(decimalText.replace(',', '.')), rule);
}

function validateQuantity(value: number, { maximum, unit }: QuantityRule): ParsedQuantity {
  if (value === 0) {
    return { error: 'Enter a number above 0.' };
  }
  if (value > maximum) {
    return { error: `Enter ${formatQuantity(maximum)} ${unit} or less.` };
  }
  if (Number(value.toFixed(MAX_DECIMAL_COUNT)) !== value) {
    return { error: `Use up to ${MAX_DECIMAL_COUNT} decimals.` };
  }
  return { value };
}

export function formatQuantity(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: MAX_DECIMAL_COUNT });
}

/** The calculators work in integers, because 20.4 - 16 is 4.399... in floating point. */
export function convertToMillionths(value: number): bigint {
  return BigInt(Math.round(value * Number(MILLION)));
}

/** The quotient of two non-negative integers, rounded up to two decimals. */
export function roundUpToHundredths(numerator: bigint, denominator: bigint): number {
  return Number((numerator * 100n + denominator - 1n) / denominator) / 100;
}
