import type { NotNull } from "drizzle-orm";
import { boolean, integer, pgTable, type PgUUIDBuilderInitial, text, uuid } from "drizzle-orm/pg-core";

import type { TutorId } from "@/shared/characters";
import type { GrammaticalGender, Level, Pace } from "@/shared/learner";

import { createTimestampColumn } from "./columns";

export const users = pgTable("users", {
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
  deletedAt: createTimestampColumn(),
});
export type UserRow = typeof users.$inferSelect;

/** A foreign key to the row's owner. Deleting the user deletes the row. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}
