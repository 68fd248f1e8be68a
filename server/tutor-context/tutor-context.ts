import type { Tutor } from "@/shared/characters";
import type { GrammaticalGender, Level, Pace } from "@/shared/learner";

/** One line of a call or of the message thread, in the language in which it was spoken or typed. */
export type ConversationLine = { speaker: "tutor" | "user"; text: string };
export type DatedLine = ConversationLine & { date: string };

/** What the tutor knows about the learner. It is sent to the model as JSON, and the prompts refer to its keys. */
export type LearnerData = {
  name: string;
  level: Level;
  pace: Pace;
  grammaticalGender: GrammaticalGender;
  interests: string[];
  goal: string | null;
  currentMilestone: string | null;
  /** The date in the learner's time zone, such as "Wednesday 2027-01-13". */
  today: string;
  partOfDay: "morning" | "afternoon" | "evening";
  memory: { kind: string; text: string }[];
  eventsToRehearse: string[];
  eventsToFollowUp: string[];
  duePhrases: { fr: string; en: string | null }[];
  lastCall: { date: string; tutorName: string; lines: ConversationLine[] } | null;
  recentMessages: DatedLine[];
};

export type TutorContext = { tutor: Tutor; learnerData: LearnerData };
