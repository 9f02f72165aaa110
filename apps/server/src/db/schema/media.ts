import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';

/** One row per stored image; the files are in the media directory. */
export const media = pgTable('media', {
  id: uuid().primaryKey().defaultRandom(),
  /** If set, every user of this district may read the image. */
  districtId: uuid().references(() => districts.id),
  uploadedBy: uuid()
    .notNull()
    .references(() => users.id),
  uploadedAt: instant().notNull(),
  /** SHA-256 of the uploaded bytes; distinguishes a repeated upload from an id conflict. */
  sourceHash: text().notNull(),
});
