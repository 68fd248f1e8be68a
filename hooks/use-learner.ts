import { createContext } from "react";

import type { Account, User } from "@/shared/api/account";
import type { Entitlement } from "@/shared/api/entitlement";
import type { Goal } from "@/shared/api/goal";
import { type Tutor, TUTORS } from "@/shared/characters";

import { useRequiredContext } from "./use-required-context";

/** The account of a user who has completed onboarding. */
export type Learner = { user: User; goal: Goal; tutor: Tutor; entitlement: Entitlement };

export const LearnerContext = createContext<Learner | null>(null);

export function convertToLearner({ user, goal, tutor, entitlement }: Account): Learner | null {
  return goal && tutor && { user, goal, tutor: TUTORS[tutor.tutorPersonaId], entitlement };
}

export function useLearner(): Learner {
  return useRequiredContext(LearnerContext, "LearnerContext");
}
