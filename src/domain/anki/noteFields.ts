import compact from "lodash/compact";
import escape from "lodash/escape";

import type { SavedLine } from "@/src/data/savedLine";

import type { NoteFields } from "./noteType";
import { parseAppUri } from "../files/appUri";
import { describeSource, getDistinctReading } from "../saved/describeSavedLine";
import { highlightWords } from "../saved/highlightWords";

/** Anki keeps the media of all decks in one directory. */
export const getAnkiMediaName = (appUri: string): string =>
  `cuewren-${parseAppUri(appUri).fileName}`;

/** U+001F separates the fields of a note, and UTF-8 cannot encode an unpaired surrogate. */
export const replaceUnstorableCharacters = (text: string): string =>
  text.replace(/[\p{Cc}\p{Cs}]/gu, " ");

/** A field is HTML in which Anki also interprets bracketed tags such as `[sound:…]` and `[latex]`. */
const escapeFieldText = (text: string): string =>
  replaceUnstorableCharacters(
    escape(text).replaceAll("[", "&#91;").replaceAll("\n", "<br>"),
  );

const formatLineField = ({ text, words }: SavedLine): string =>
  highlightWords(text, words)
    .map((segment) => {
      const html = escapeFieldText(segment.text);
      return segment.isHighlighted ? `<b>${html}</b>` : html;
    })
    .join("");

export const createNoteFields = (line: SavedLine): NoteFields => {
  const { words, audioUri, frameUri } = line;
  return {
    Line: formatLineField(line),
    Translation: escapeFieldText(line.translation),
    Word: escapeFieldText(words.map((word) => word.headword).join(", ")),
    Reading: escapeFieldText(compact(words.map(getDistinctReading)).join(", ")),
    Meanings: escapeFieldText(
      words.map((word) => word.meanings.join("; ")).join("\n"),
    ),
    Audio: audioUri ? `[sound:${getAnkiMediaName(audioUri)}]` : "",
    Picture: frameUri ? `<img src="${getAnkiMediaName(frameUri)}">` : "",
    Source: escapeFieldText(describeSource(line)),
    Language: line.language,
  };
};
