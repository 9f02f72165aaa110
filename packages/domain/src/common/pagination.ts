import * as z from 'zod';

export const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | undefined;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

/** Follows `nextCursor` to the end of a list. */
export async function collectPages<Item>(
  loadPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
