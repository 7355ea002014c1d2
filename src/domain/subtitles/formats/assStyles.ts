import words from "lodash/words";

/** Words that typesetters put in the style or actor name of on-screen text. */
const SIGN_WORD =
  /^(?:signs?|ts|typeset(?:ting)?|titles?|onscreen|cartel(?:es)?|placas?|schild(?:er)?|надпис[ьи])$/i;
const MAX_NAME_LENGTH = 100;
const MAX_FIELD_COUNT = 50;

export type AssStyles = {
  isItalicStyle(styleName: string): boolean;
  isSignName(styleOrActorName: string): boolean;
};

/** Splits a `Format:` or `Style:` line into lower-case values. */
export const splitDefinition = (line: string): string[] =>
  line
    .slice(line.indexOf(":") + 1)
    .split(",", MAX_FIELD_COUNT)
    .map((value) => value.trim().toLowerCase());

/** Runs three times for each event, where lodash's memoize takes a measurable share of the parse. */
const memoizeByName = (
  predicate: (name: string) => boolean,
): ((name: string) => boolean) => {
  const results = new Map<string, boolean>();
  return (name) => {
    let result = results.get(name);
    if (result === undefined) {
      result = predicate(name);
      results.set(name, result);
    }
    return result;
  };
};

export const readAssStyles = (lines: readonly string[]): AssStyles => {
  const italicStyleNames = new Set<string>();
  let fieldNames: string[] = [];
  for (const line of lines) {
    const keyword = /^(format|style):/i.exec(line)?.[1];
    if (!keyword) continue;
    const values = splitDefinition(line);
    if (keyword.toLowerCase() === "format") fieldNames = values;
    else if (Number(values[fieldNames.indexOf("italic")]))
      italicStyleNames.add(values[fieldNames.indexOf("name")]);
  }
  return {
    isItalicStyle: memoizeByName((name) =>
      italicStyleNames.has(name.trim().toLowerCase()),
    ),
    isSignName: memoizeByName((name) =>
      words(name.slice(0, MAX_NAME_LENGTH)).some((word) =>
        SIGN_WORD.test(word),
      ),
    ),
  };
};
