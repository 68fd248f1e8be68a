import { type NotNull, sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, type PgUUIDBuilderInitial, text, uuid } from "drizzle-orm/pg-core";

import type { TutorId } from "@/shared/characters";
import type { GrammaticalGender, Level, Pace } from "@/shared/learner";

import { createTimestampColumn } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The verified email address. Null for a guest. */
    authSubject: text().unique("users_auth_subject_unique"),
    displayName: text().notNull().default(""),
    level: text().$type<Level>().notNull().default("A0"),
    /** Calls that started at or after this time count toward the next level adjustment. */
    levelGroupStartedAt: createTimestampColumn().notNull(),
    pace: text().$type<Pace>().notNull().default("normal"),
    grammaticalGender: text().$type<GrammaticalGender>().notNull().default("unspecified"),
    interests: text().array().notNull().default([]),
    waitsForDone: boolean().notNull().default(false),
    /** Null until onboarding is complete. */
    tutorPersonaId: text().$type<TutorId>(),
    timezone: text().notNull(),
    consentVersion: integer().notNull(),
    consentedAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** Set from the deletion request until the purge job removes the row. */
    deletedAt: createTimestampColumn(),
  },
  (table) => [
    index("users_deleted_index")
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** A foreign key to the row's owner. Deleting the user deletes the row. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}
