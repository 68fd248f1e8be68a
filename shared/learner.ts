import { z } from "zod";

/** CEFR levels in ascending order. A0 is a learner with no French. */
export const levelSchema = z.enum(["A0", "A1", "A2", "B1", "B2"]);
export type Level = z.infer<typeof levelSchema>;

export const paceSchema = z.enum(["slow", "normal", "fast"]);
export type Pace = z.infer<typeof paceSchema>;

export const grammaticalGenderSchema = z.enum(["feminine", "masculine", "unspecified"]);
export type GrammaticalGender = z.infer<typeof grammaticalGenderSchema>;
