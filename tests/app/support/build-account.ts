import type { Account, User } from "@/shared/api/account";
import type { Entitlement } from "@/shared/api/entitlement";
import type { Goal } from "@/shared/api/goal";
import { type TutorId, TUTORS } from "@/shared/characters";

type AccountOverrides = {
  user?: Partial<User>;
  goal?: Partial<Goal>;
  entitlement?: Partial<Entitlement>;
  tutorId?: TutorId;
};

/** A guest who has completed onboarding and has not used the free call. */
export function buildAccount({ user, goal, entitlement, tutorId = "camille" }: AccountOverrides = {}): Account {
  return {
    user: {
      id: "11111111-1111-4111-8111-111111111111",
      isGuest: true,
      email: null,
      displayName: "Maya",
      level: "A2",
      pace: "normal",
      grammaticalGender: "feminine",
      interests: ["Food", "Films"],
      waitsForDone: false,
      timezone: "Europe/Paris",
      createdAt: "2027-01-01T09:00:00.000Z",
      ...user,
    },
    goal: {
      id: "22222222-2222-4222-8222-222222222222",
      reason: "Talk with my partner’s family in Lyon",
      stars: 0,
      points: 0,
      hasPendingMilestones: false,
      milestones: Array.from({ length: 10 }, (_, index) => `Milestone ${index + 1}`),
      updatedAt: "2027-01-01T09:00:00.000Z",
      ...goal,
    },
    tutor: { tutorPersonaId: tutorId, city: TUTORS[tutorId].city, voiceId: tutorId },
    entitlement: { plan: "none", active: false, inTrial: false, expiresAt: null, freeCallUsed: false, ...entitlement },
  };
}

export function buildSubscriberAccount({ user, entitlement, ...overrides }: AccountOverrides = {}): Account {
  return buildAccount({
    ...overrides,
    user: { isGuest: false, email: "maya@example.com", ...user },
    entitlement: {
      plan: "yearly",
      active: true,
      expiresAt: "2028-01-01T09:00:00.000Z",
      freeCallUsed: true,
      ...entitlement,
    },
  });
}

/** A guest who has not completed onboarding. */
export function buildNewGuestAccount(): Account {
  return { ...buildAccount({ user: { displayName: "", interests: [] } }), goal: null, tutor: null };
}
