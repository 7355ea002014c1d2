import type { ReactNode } from "react";
import { View } from "react-native";

import type { PracticeVideo } from "@/src/data/apiContract";
import { describeLanguage } from "@/src/domain/text/languages";

import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";

type Props = { lesson: PracticeVideo; onClose: () => void };

const LessonDetailsSheet = ({ lesson, onClose }: Props): ReactNode => {
  const translationNames = lesson.translationLangs.map(
    (tag) => describeLanguage(tag).name,
  );
  const details = {
    "Spoken in": describeLanguage(lesson.sourceLang).name,
    Translations: translationNames.sort().join(", ") || "None",
    Credit: lesson.credit,
    Licence: lesson.licence,
  };

  return (
    <BottomSheet title={lesson.title} layout="form" onClose={onClose}>
      {Object.entries(details).map(([label, value]) => (
        <View key={label}>
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </BottomSheet>
  );
};

export default LessonDetailsSheet;
