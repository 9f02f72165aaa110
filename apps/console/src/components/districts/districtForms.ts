import { districtCreateSchema, parseDecimal } from '@headgate/domain';
import * as z from 'zod';
import { currencyCodes } from '../../utils/locale';

/** Accepts a decimal comma, and keeps the typed number of decimals: `0,10` becomes `0.10`. */
const feeRateTextSchema = z
  .string()
  .transform((text, context) => {
    const { error } = parseDecimal(text);
    if (error) context.addIssue({ code: 'custom', message: error });
    return text.normalize('NFKC').trim().replace(',', '.').replace(/^\./, '0.');
  })
  .pipe(districtCreateSchema.shape.feeRatePerM3);

/** The field also searches by name, and a name such as `yen` has the format of a code. */
const currencyTextSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => currencyCodes.includes(code), 'Choose a currency from the list');

export const districtFormSchema = districtCreateSchema.extend({
  feeRatePerM3: feeRateTextSchema,
  currency: currencyTextSchema,
});

export const feeRateFormSchema = z
  .object({ feeRatePerM3: feeRateTextSchema, year: z.string(), month: z.string() })
  .transform(({ feeRatePerM3, year, month }) => ({
    feeRatePerM3,
    feeRateEffectiveMonth: `${year}-${month}`,
  }));
