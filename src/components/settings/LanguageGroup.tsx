import { type ReactNode, useState } from "react";

import { updateSettings } from "@/src/actions/updatePreferences";
import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import { describeLanguage, type Language } from "@/src/domain/text/languages";
import { useTargetLanguage } from "@/src/hooks/translate/useTargetLanguage";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSettings } from "@/src/hooks/useSettings";

import Card from "../ui/Card";
import LanguageSheet from "../ui/LanguageSheet";
import ListRow from "../ui/ListRow";
import TitledGroup from "../ui/TitledGroup";

const DEVICE_LANGUAGE_OPTION: Language = {
  tag: "device",
  name: "Same as this device",
  nativeName: "Follows the system language",
};

const LanguageGroup = (): ReactNode => {
  const navigation = useAppNavigation();
  const { translationLanguage } = useSettings();
  const targetLanguage = useTargetLanguage();
  const saveSettings = useAction(updateSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <TitledGroup title="Languages">
      <Card>
        <ListRow
          title="Translation language"
          detail={describeLanguage(targetLanguage).name}
          icon="chevron-right"
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          title="Dictionaries"
          detail="Look up words offline"
          icon="chevron-right"
          onPress={() => navigation.navigate("Dictionaries")}
        />
      </Card>
      {isChoosingLanguage && (
        <LanguageSheet
          title="Translate subtitles into"
          tags={TRANSLATION_LANGUAGE_TAGS}
          firstOption={DEVICE_LANGUAGE_OPTION}
          selectedTag={translationLanguage ?? DEVICE_LANGUAGE_OPTION.tag}
          onSelect={(tag) =>
            saveSettings({
              translationLanguage:
                tag === DEVICE_LANGUAGE_OPTION.tag ? null : tag,
            })
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </TitledGroup>
  );
};

export default LanguageGroup;
