import type { ReplyOutput } from "@/server/message-replies/stream-reply";
import { LABEL_BY_MEDIA_KIND } from "@/server/tutor-context/message-text";

import { findRuleReaction, isGoodbye } from "./call-reactions";
import type { Reaction, ScriptLine } from "./call-script";
import { findCommonFix } from "./common-fixes";
import type { FakeResponders } from "./fake-responder";
import { buildMemorySteps } from "./personal-steps";
import { reactToPhoto } from "./photo-reaction";
import { readTutorRequest, type TutorRequest } from "./read-tutor-request";

const GREETING_PATTERN = /^(salut|bonjour|bonsoir|coucou)\b/i;
const DAY_REQUEST_PATTERN = /about my day/i;

const DAY_QUESTION = { fr: "Qu’est-ce que tu as fait aujourd’hui ?", en: "What did you do today?" };
const PHOTO_QUESTION = { fr: "Tu l’as prise où ?", en: "Where did you take it?" };
const PRACTICE_QUESTION = { fr: "Tu essaies de l’écrire ?", en: "Will you try writing it?" };
const OPENING_STEP = {
  reaction: { fr: "Merci pour ton message !", en: "Thanks for your message!" },
  question: DAY_QUESTION,
};

/** Each step makes sense after any message. */
const STEPS = [
  OPENING_STEP,
  {
    reaction: { fr: "Ah, raconte !", en: "Oh, tell me more!" },
    question: { fr: "C’était comment ?", en: "How was it?" },
  },
  {
    reaction: { fr: "J’imagine très bien.", en: "I can picture it." },
    question: { fr: "Et qu’est-ce que tu manges ce soir ?", en: "And what are you eating tonight?" },
  },
  {
    reaction: { fr: "Très bonne idée !", en: "Very good idea!" },
    question: { fr: "Tu m’envoies une photo ?", en: "Will you send me a photo?" },
  },
  {
    reaction: { fr: "D’accord, c’est noté.", en: "All right, noted." },
    question: { fr: "Tu as des projets pour le week-end ?", en: "Do you have plans for the weekend?" },
  },
];

function joinLines(first: Reaction, second: ScriptLine): ScriptLine {
  return { fr: `${first.fr} ${second.fr}`, en: [first.en, first.board?.note, second.en].filter(Boolean).join(" ") };
}

/** Returns the step after the last one that the tutor asked. */
function findNextStep(conversation: TutorRequest["conversation"]): typeof OPENING_STEP {
  const askedIndexes = conversation.map(({ text }) => STEPS.findIndex(({ question }) => text.includes(question.fr)));
  const lastIndex = askedIndexes.findLast((index) => index >= 0) ?? -1;
  return STEPS[lastIndex + 1] ?? OPENING_STEP;
}

function replyToText(text: string, { learnerData, conversation }: TutorRequest): ScriptLine {
  const { name, grammaticalGender } = learnerData;
  if (isGoodbye(text)) {
    return { fr: `À très vite, ${name} !`, en: `Talk very soon, ${name}!` };
  }
  if (DAY_REQUEST_PATTERN.test(text)) {
    return joinLines({ fr: "Avec plaisir !", en: "With pleasure!" }, DAY_QUESTION);
  }
  const { reaction, question } = findNextStep(conversation);
  const ruleReaction = findRuleReaction(text, grammaticalGender);
  if (ruleReaction) {
    return joinLines(ruleReaction, ruleReaction.board ? PRACTICE_QUESTION : question);
  }
  if (text.startsWith(LABEL_BY_MEDIA_KIND.voice)) {
    return joinLines({ fr: "Quel plaisir d’entendre ta voix !", en: "How nice to hear your voice!" }, question);
  }
  const greeting = { fr: `Salut ${name}, tout va bien ici !`, en: `Hi ${name}, all is well here!` };
  return joinLines(GREETING_PATTERN.test(text) ? greeting : reaction, question);
}

async function buildMessageReply(request: TutorRequest): Promise<ReplyOutput> {
  const { text = "", jpegImage } = request.conversation.at(-1) ?? {};
  const fix = findCommonFix(text, request.learnerData.grammaticalGender);
  const reply = jpegImage ? joinLines(await reactToPhoto(jpegImage), PHOTO_QUESTION) : replyToText(text, request);
  return { ...reply, fix: fix ? { said: fix.said, better: fix.better } : null };
}

function buildMissedCallNote({ learnerData }: TutorRequest): ScriptLine {
  const { name } = learnerData;
  const greeting = { fr: `Coucou ${name}, j’ai essayé de t’appeler !`, en: `Hi ${name}, I tried to call you!` };
  return joinLines(greeting, buildMemorySteps(learnerData)[0]?.question ?? DAY_QUESTION);
}

export const messageResponders: FakeResponders = {
  message_reply: (request) => buildMessageReply(readTutorRequest(request)),
  missed_call_note: (request) => buildMissedCallNote(readTutorRequest(request)),
};
