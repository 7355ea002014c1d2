import ISO6391 from "iso-639-1";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

export type Language = { tag: string; name: string; nativeName: string };

/** Tags that ISO 639-1 lacks or does not distinguish. Hermes has no Intl.DisplayNames. */
const ADDITIONAL_LANGUAGES: Language[] = [
  { tag: "ceb", name: "Cebuano", nativeName: "Sinugboanon" },
  { tag: "fil", name: "Filipino", nativeName: "Filipino" },
  { tag: "haw", name: "Hawaiian", nativeName: "ʻŌlelo Hawaiʻi" },
  {
    tag: "pt-BR",
    name: "Portuguese (Brazil)",
    nativeName: "Português (Brasil)",
  },
  { tag: "yue", name: "Cantonese", nativeName: "粵語" },
  { tag: "zh-Hans", name: "Chinese (Simplified)", nativeName: "简体中文" },
  { tag: "zh-Hant", name: "Chinese (Traditional)", nativeName: "繁體中文" },
];

export const getPrimarySubtag = (tag: string): string =>
  tag.split("-")[0].toLowerCase();

/** Names a BCP 47 tag. An unrecognised tag is used as its own name. */
export const describeLanguage = (tag: string): Language => {
  if (tag === UNDETERMINED_LANGUAGE) {
    return { tag, name: "Unknown language", nativeName: "Unknown language" };
  }
  const primarySubtag = getPrimarySubtag(tag);
  return (
    ADDITIONAL_LANGUAGES.find((language) => language.tag === tag) ?? {
      tag,
      name: ISO6391.getName(primarySubtag) || tag,
      nativeName: ISO6391.getNativeName(primarySubtag) || tag,
    }
  );
};
