import memoize from "lodash/memoize";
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

export const readAssStyles = (lines: readonly string[]): AssStyles => {
  const italicStyleNames = new Set<string>();
  let fieldNames: string[] = [];
  for (const line of lines) {
    const keyword = /^\s*(format|style):/i.exec(line)?.[1];
    if (!keyword) continue;
    const values = splitDefinition(line);
    if (keyword.toLowerCase() === "format") fieldNames = values;
    else if (Number(values[fieldNames.indexOf("italic")]))
      italicStyleNames.add(values[fieldNames.indexOf("name")]);
  }
  return {
    isItalicStyle: (styleName) => italicStyleNames.has(styleName.toLowerCase()),
    isSignName: memoize((name: string) =>
      words(name.slice(0, MAX_NAME_LENGTH)).some((word) =>
        SIGN_WORD.test(word),
      ),
    ),
  };
};
