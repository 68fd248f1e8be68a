export type CallAudio = object;
