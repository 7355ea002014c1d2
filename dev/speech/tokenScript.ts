// Token ids of Whisper's multilingual vocabulary.
export const VOCABULARY_SIZE = 51_865;
const END_OF_TEXT = 50_257;
const START_OF_TRANSCRIPT = 50_258;
const SPANISH = 50_262;
const TRANSCRIBE = 50_359;
const FIRST_TIMESTAMP = 50_364;
/** Timestamp tokens divide the 30 s window into steps of 20 ms. */
const TIMESTAMP_STEP_COUNT = 1500;

export type TokenScript = {
  /** The decoder's prompt and output, in order. No id occurs twice. */
  tokenIds: number[];
  /** The text of each text token, indexed by id. */
  vocabulary: string[];
};

/** Encodes `sentences` as timestamped segments of equal duration, with one new token for each word. */
export const createTokenScript = (sentences: string[]): TokenScript => {
  // whisper.cpp looks up the id of a single space.
  const vocabulary = [" "];
  const tokenIds = [START_OF_TRANSCRIPT, SPANISH, TRANSCRIBE];
  const stepsPerSentence = Math.floor(TIMESTAMP_STEP_COUNT / sentences.length);

  sentences.forEach((sentence, index) => {
    const startTimestamp = FIRST_TIMESTAMP + index * stepsPerSentence;
    tokenIds.push(startTimestamp);
    for (const word of sentence.split(" ")) {
      tokenIds.push(vocabulary.length);
      vocabulary.push(` ${word}`);
    }
    tokenIds.push(startTimestamp + stepsPerSentence - 1);
  });
  return { tokenIds: [...tokenIds, END_OF_TEXT], vocabulary };
};
