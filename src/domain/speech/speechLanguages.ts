/** The languages of Whisper's multilingual base and small models, as BCP 47 tags. */
export const SPEECH_LANGUAGES = `
  af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr gl gu ha haw he hi
  hr ht hu hy id is it ja jv ka kk km kn ko la lb ln lo lt lv mg mi mk ml mn mr ms mt my ne nl nn
  no oc pa pl ps pt ro ru sa sd si sk sl sn so sq sr su sv sw ta te tg th tk tl tr tt uk ur uz vi
  yi yo zh`
  .trim()
  .split(/\s+/);

// Whisper's code differs from the BCP 47 tag only for Javanese.

export const getWhisperLanguageCode = (language: string): string => {
  // whisper.cpp accepts an unknown code and then decodes with an invalid prompt.
  if (language !== "auto" && !SPEECH_LANGUAGES.includes(language)) {
    throw new Error(
      `language must be "auto" or one of SPEECH_LANGUAGES, received "${language}"`,
    );
  }
  return language === "jv" ? "jw" : language;
};

export const parseWhisperLanguageCode = (code: string): string =>
  code === "jw" ? "jv" : code;
