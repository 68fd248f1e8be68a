import { GENERAL_MILESTONES } from "@/server/goals/general-milestones";
import type { MilestonesInput, MilestonesOutput } from "@/server/goals/milestones-prompt";

const MILESTONE_LISTS = [
  {
    reasonPattern: /\b(family|partner|in-laws?|wife|husband|\w*friends?|love|grand\w+)\b/i,
    milestones: [
      "Greet everyone and introduce yourself",
      "Talk about your family",
      "Describe your day",
      "Tell a story about your weekend",
      "Chat at the dinner table",
      "Make plans together",
      "Ask about family memories",
      "Give your opinion politely",
      "Follow a joke and tell one",
      "Spend a whole evening in French",
    ],
  },
  {
    reasonPattern: /\b(work\w*|job|career|colleagues?|business|clients?)\b/i,
    milestones: [
      "Introduce yourself and your job",
      "Make small talk over coffee",
      "Describe your working day",
      "Arrange a meeting",
      "Take a work call",
      "Explain a problem to a colleague",
      "Give an update on a project",
      "Disagree politely in a meeting",
      "Answer interview questions",
      "Lead a meeting in French",
    ],
  },
  {
    reasonPattern: /\b(mov(e|ing)|liv(e|ing)|immigrat\w+|relocat\w+)\b/i,
    milestones: [
      "Introduce yourself to a neighbor",
      "Shop at the local market",
      "Ask your way around town",
      "View an apartment and ask about rent",
      "Open a bank account",
      "Book an appointment by phone",
      "Describe symptoms to a doctor",
      "Sort out your paperwork",
      "Invite new friends to dinner",
      "Live a whole day in French",
    ],
  },
  {
    reasonPattern: /\b(travel\w*|trip|holidays?|vacation|visit\w*)\b/i,
    milestones: [
      "Greet people and be polite",
      "Order in a café",
      "Ask for directions",
      "Buy a train ticket",
      "Check in at a hotel",
      "Ask a local for a tip",
      "Book a table by phone",
      "Sort out a travel problem",
      "Tell the story of your trip",
      "Travel for a week without English",
    ],
  },
  {
    reasonPattern: /\b(exams?|stud\w+|school|university|delf|tcf|tef)\b/i,
    milestones: [
      "Introduce yourself to an examiner",
      "Talk about your studies",
      "Describe a picture",
      "Ask for a question to be repeated",
      "Tell a story in the past",
      "Explain your plans",
      "Compare two options",
      "Sum up an article aloud",
      "Defend your opinion",
      "Pass a full mock oral exam",
    ],
  },
  {
    reasonPattern: /\b(films?|movies?|books?|music|songs?|culture|subtitles)\b/i,
    milestones: [
      "Say what you like and dislike",
      "Name your favorite film and song",
      "Describe a character",
      "Ask for a recommendation",
      "Retell a plot",
      "Say how a song makes you feel",
      "Catch everyday slang",
      "Compare a book with its film",
      "Argue about an ending",
      "Review a French film in French",
    ],
  },
];

export function computeMilestones({ reason, reachedMilestones }: MilestonesInput): MilestonesOutput {
  const matchingList = MILESTONE_LISTS.find(({ reasonPattern }) => reasonPattern.test(reason));
  return { milestones: (matchingList?.milestones ?? GENERAL_MILESTONES).slice(reachedMilestones.length) };
}
