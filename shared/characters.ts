import { z } from "zod";

export const tutorIdSchema = z.enum(["camille", "bernard", "karim", "maude", "awa", "thomas"]);
export type TutorId = z.infer<typeof tutorIdSchema>;

export const HOST = { id: "ines", name: "Inès" } as const;

/** A character's id also names its art and its voice. */
export const characterIdSchema = z.enum([...tutorIdSchema.options, HOST.id]);
export type CharacterId = z.infer<typeof characterIdSchema>;

export type Tutor = {
  id: TutorId;
  name: string;
  gender: "feminine" | "masculine";
  city: string;
  country: string;
  coordinates: [longitude: number, latitude: number];
  occupation: string;
  personality: string;
};

export const TUTORS: Record<TutorId, Tutor> = {
  camille: {
    id: "camille",
    name: "Camille",
    gender: "feminine",
    city: "Paris",
    country: "France",
    coordinates: [2.35, 48.86],
    occupation: "Bookseller",
    personality: "quick and warm",
  },
  bernard: {
    id: "bernard",
    name: "Bernard",
    gender: "masculine",
    city: "Lyon",
    country: "France",
    coordinates: [4.84, 45.76],
    occupation: "Retired cook",
    personality: "unhurried",
  },
  karim: {
    id: "karim",
    name: "Karim",
    gender: "masculine",
    city: "Marseille",
    country: "France",
    coordinates: [5.37, 43.3],
    occupation: "Sailing instructor",
    personality: "upbeat",
  },
  maude: {
    id: "maude",
    name: "Maude",
    gender: "feminine",
    city: "Montréal",
    country: "Canada",
    coordinates: [-73.57, 45.5],
    occupation: "Game designer",
    personality: "playful",
  },
  awa: {
    id: "awa",
    name: "Awa",
    gender: "feminine",
    city: "Dakar",
    country: "Senegal",
    coordinates: [-17.45, 14.69],
    occupation: "Radio journalist",
    personality: "curious",
  },
  thomas: {
    id: "thomas",
    name: "Thomas",
    gender: "masculine",
    city: "Bruxelles",
    country: "Belgium",
    coordinates: [4.35, 50.85],
    occupation: "Interpreter",
    personality: "dry-humored",
  },
};
