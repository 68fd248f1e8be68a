/** A goal's milestones until the model has written ones for its reason. */
export const GENERAL_MILESTONES = [
  "Say hello and introduce yourself",
  "Talk about the people in your life",
  "Describe your day",
  "Order food and ask for what you need",
  "Tell a story about your weekend",
  "Make plans with someone",
  "Ask follow-up questions",
  "Give your opinion politely",
  "Sort out a misunderstanding",
  "Hold a whole conversation in French",
];
