import ISO6391 from "iso-639-1";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import {
  deleteDictionary,
  setDictionaryLanguage,
} from "@/src/actions/dictionary/manageDictionaries";
import type { Dictionary } from "@/src/data/dictionary";
import { useAction } from "@/src/hooks/useAction";
import { SPACING } from "@/src/theme/metrics";

import {
  ANY_LANGUAGE_OPTION,
  formatDictionaryLanguage,
} from "./dictionaryLabels";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import ConfirmSheet from "../ui/ConfirmSheet";
import LanguageSheet from "../ui/LanguageSheet";
import ListRow from "../ui/ListRow";

type Props = { dictionary: Dictionary; onClose: () => void };

const DictionarySheet = ({ dictionary, onClose }: Props): ReactNode => {
  const saveLanguage = useAction(setDictionaryLanguage);
  const removeDictionary = useAction(deleteDictionary);
  const [view, setView] = useState<"menu" | "language" | "delete">("menu");

  if (view === "language") {
    return (
      <LanguageSheet
        title="Use for subtitles in"
        tags={ISO6391.getAllCodes()}
        firstOption={ANY_LANGUAGE_OPTION}
        selectedTag={dictionary.language}
        onSelect={(tag) => saveLanguage(dictionary.id, tag)}
        onClose={onClose}
      />
    );
  }
  if (view === "delete") {
    return (
      <ConfirmSheet
        title="Delete this dictionary?"
        message={`${dictionary.title} is removed from Cuewren. Your saved lines keep their meanings.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => removeDictionary(dictionary)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={dictionary.title} onClose={onClose}>
      <ListRow
        title="Language"
        detail={formatDictionaryLanguage(dictionary)}
        icon="chevron-right"
        onPress={() => setView("language")}
      />
      <ListRow
        title="Delete"
        icon="delete-outline"
        isDestructive
        onPress={() => setView("delete")}
      />
      {dictionary.attribution !== "" && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.attribution}
        >
          {dictionary.attribution}
        </AppText>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default DictionarySheet;
