import type { ReactNode } from "react";

import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import { findClosestLanguage } from "@/src/domain/translate/languageMatching";

import LanguageSheet from "../ui/LanguageSheet";

type Props = {
  /** Left out of the list. */
  sourceLanguage: string;
  selectedTag: string | null;
  onSelect: (tag: string) => void;
  onClose: () => void;
};

const TargetLanguageSheet = ({
  sourceLanguage,
  ...sheetProps
}: Props): ReactNode => {
  const sourceTag = findClosestLanguage(
    sourceLanguage,
    TRANSLATION_LANGUAGE_TAGS,
  );
  return (
    <LanguageSheet
      title="Translate into"
      tags={TRANSLATION_LANGUAGE_TAGS.filter((tag) => tag !== sourceTag)}
      {...sheetProps}
    />
  );
};

export default TargetLanguageSheet;
