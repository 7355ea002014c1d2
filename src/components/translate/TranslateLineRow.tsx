import { type ReactNode, useState } from "react";

import { updateSettings } from "@/src/actions/updatePreferences";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { isSameLanguage } from "@/src/domain/translate/languageMatching";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useTargetLanguage } from "@/src/hooks/translate/useTargetLanguage";
import { useAction } from "@/src/hooks/useAction";

import LineTranslation from "./LineTranslation";
import TargetLanguageSheet from "./TargetLanguageSheet";
import ListRow from "../ui/ListRow";

type Props = { line: SelectedLine; selectedText: string };

/** Translates the selection, or the whole line when nothing is selected, and shows the result below the row. */
const TranslateLineRow = ({ line, selectedText }: Props): ReactNode => {
  const { isLocked, runIfUnlocked } = usePremiumGate("translation");
  const saveSettings = useAction(updateSettings);
  const languages = { source: line.language, target: useTargetLanguage() };
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = selectedText.trim() || line.cue.text;
  const isTargetValid = !isSameLanguage(languages);

  const requestTranslation = (): void => {
    setRequestedText(text);
    if (!isTargetValid) setIsSheetOpen(true);
  };

  return (
    <>
      <ListRow
        title={text === line.cue.text ? "Translate" : "Translate selection"}
        icon="translate"
        isLocked={isLocked}
        onPress={() => runIfUnlocked(requestTranslation)}
      />
      {requestedText !== null && isTargetValid && (
        <LineTranslation
          text={requestedText}
          languages={languages}
          onChangeLanguage={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <TargetLanguageSheet
          sourceLanguage={languages.source}
          selectedTag={languages.target}
          onSelect={(tag) => saveSettings({ translationLanguage: tag })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default TranslateLineRow;
