/** Downloads and stores speech recognition models. */
export type SpeechModels = object;
