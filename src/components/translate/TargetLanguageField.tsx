import { type ReactNode, useState } from "react";

import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import { describeLanguage } from "@/src/domain/text/languages";

import TargetLanguageSheet from "./TargetLanguageSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import TitledGroup from "../ui/TitledGroup";

const TITLE = "Translate into";

type Props = {
  sourceLanguage: string;
  selectedTag: string | null;
  onSelect: (tag: string) => void;
};

const TargetLanguageField = (props: Props): ReactNode => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = props.selectedTag
    ? describeLanguage(props.selectedTag)
    : null;
  return (
    <TitledGroup title={TITLE}>
      <Card role="group" aria-label={TITLE}>
        <ListRow
          title={language?.name ?? "Choose a language"}
          detail={
            language?.nativeName ??
            `${TRANSLATION_LANGUAGE_TAGS.length} languages`
          }
          icon="expand-more"
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <TargetLanguageSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </TitledGroup>
  );
};

export default TargetLanguageField;
