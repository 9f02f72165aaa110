import * as z from 'zod';
import type { Coordinates } from './schemas';

type DecimalParseResult = { value: number | null; error?: undefined } | { value?: undefined; error: string };

/** Parses a typed number with a decimal point or comma. Blank text yields null. */
export function parseDecimal(text: string): DecimalParseResult {
  const normalized = text.normalize('NFKC').trim().replace(/^[−–]/, '-');
  if (normalized === '') return { value: null };
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(normalized)) {
    return {
      error: `The comma is ambiguous: write ${normalized.replace(',', '')} or ${normalized.replace(',', '.')}`,
    };
  }
  if (/[.,].*[.,]/.test(normalized)) return { error: 'Use only one decimal point or comma' };
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(normalized)) return { error: 'Enter digits only, such as 3.25' };
  return { value: Number(normalized.replace(',', '.')) };
}

/** Form-field schema that parses typed text; pipe it into the field's number schema. */
export const decimalTextSchema = z.string().transform((text, context): number | null => {
  const { value, error } = parseDecimal(text);
  if (error === undefined) return value;
  context.addIssue({ code: 'custom', message: error });
  return z.NEVER;
});

/** Parses a pasted pair such as `43.41, -114.25`. Returns null for other text, including `43,41` and `43° 24.6`. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const pair = text.trim().replace(/[()°]/g, '');
  const parts = pair.split(pair.includes('.') ? /\s*[,;]\s*|\s+/ : /\s*;\s*|,?\s+/);
  // Whole degrees may be followed by their minutes or their decimals.
  if (/^\D?\d+ \d/.test(parts.join(' '))) return null;
  const [lat, lng] = parts.map((part) => parseDecimal(part.replace(',', '.')).value);
  return parts.length === 2 && typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns a predicate that accepts text containing every word of `query`, ignoring case and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => normalizeSearchText(text).includes(word));
}

const sortKeys = new WeakMap<object, string>();

/** `Intl.Collator` calls into the platform for every comparison on Hermes, and lists are sorted on each live update. */
function getSortKey(item: { name: string }): string {
  const key =
    sortKeys.get(item) ??
    normalizeSearchText(item.name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  sortKeys.set(item, key);
  return key;
}

/** Orders by name, ignoring case and accents, with `Mile 3` before `Mile 12`. */
export function compareByName(first: { name: string }, second: { name: string }): number {
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
