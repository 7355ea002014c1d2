import { type ReactNode, useState } from "react";

import { SPEECH_LANGUAGES } from "@/src/domain/speech/speechLanguages";
import { describeLanguage, type Language } from "@/src/domain/text/languages";

import LanguageSheet from "../ui/LanguageSheet";
import ListRow from "../ui/ListRow";

const AUTO_LANGUAGE: Language = {
  tag: "auto",
  name: "Auto",
  nativeName: "Detected from the first lines",
};

type Props = { language: string; onChange: (language: string) => void };

const SpokenLanguageRow = ({ language, onChange }: Props): ReactNode => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } =
    language === AUTO_LANGUAGE.tag ? AUTO_LANGUAGE : describeLanguage(language);
  return (
    <>
      <ListRow
        title="Spoken language"
        detail={name}
        icon="chevron-right"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          title="Spoken language"
          tags={SPEECH_LANGUAGES}
          firstOption={AUTO_LANGUAGE}
          selectedTag={language}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default SpokenLanguageRow;
