import type { Word } from "./words";

/** Descriptions of sounds: `[Music]`, `*laughs*`, musical notes, or a segment wholly in parentheses. */
const SOUND_DESCRIPTION =
  /\[[^\]]*\]|\*[^*\s][^*]*\*|[♩-♯]|^\s*[(（][^)）]*[)）]\s*$/g;
/** Subtitlers' credits in Whisper's training data, which it emits for sounds that are not speech. */
const SUBTITLE_CREDIT =
  /amara\.org|untertitel(ung)? (im auftrag )?des zdf|sous-titrage (société radio-canada|st' ?501)|dimatorzok/i;
/** What a multi-byte character becomes when decoding stops between its tokens. */
const REPLACEMENT_CHARACTER = /\uFFFD/g;
/** A loop inside one word, such as "hahahaha…". Digits repeat in real numbers. */
const SYLLABLE_LOOP = /([^\s\d]{1,4}?)\1{7,}/gu;

const MAX_PHRASE_LENGTH = 40;
/** People repeat a phrase two or three times, and a single word a few more. */
const MIN_LOOP_REPEAT_COUNT = 4;
const MIN_LOOP_WORD_COUNT = 8;

/** Returns the part of a segment's `text` that can have been spoken. */
export const removeNonSpeechText = (text: string): string =>
  SUBTITLE_CREDIT.test(text)
    ? ""
    : text
        .replace(SOUND_DESCRIPTION, "")
        .replace(REPLACEMENT_CHARACTER, "")
        .replace(SYLLABLE_LOOP, "$1$1$1");

type Loop = { phraseLength: number; wordCount: number };

const findLoopAt = (keys: string[], startIndex: number): Loop | undefined => {
  for (
    let phraseLength = 1;
    phraseLength <= MAX_PHRASE_LENGTH;
    phraseLength++
  ) {
    let endIndex = startIndex + phraseLength;
    while (
      endIndex < keys.length &&
      keys[endIndex] === keys[endIndex - phraseLength]
    )
      endIndex++;
    const repeatCount = Math.floor((endIndex - startIndex) / phraseLength);
    const wordCount = repeatCount * phraseLength;
    if (
      repeatCount >= MIN_LOOP_REPEAT_COUNT &&
      wordCount >= MIN_LOOP_WORD_COUNT
    )
      return { phraseLength, wordCount };
  }
  return undefined;
};

/** Keeps only the first occurrence of a phrase that the decoder repeated in a loop. */
export const removeRepetitionLoops = <Item extends Word>(
  words: Item[],
): Item[] => {
  const keys = words.map(({ text }) =>
    text.toLowerCase().replace(/[\s\p{P}]/gu, ""),
  );
  const keptWords: Item[] = [];
  let index = 0;
  while (index < words.length) {
    const loop = findLoopAt(keys, index) ?? { phraseLength: 1, wordCount: 1 };
    keptWords.push(...words.slice(index, index + loop.phraseLength));
    index += loop.wordCount;
  }
  return keptWords;
};
