import { type ReactNode, useState } from "react";

import { removeTrack } from "@/src/actions/tracks/removeTrack";
import { updateTrack } from "@/src/actions/tracks/updateTrack";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import { describeLanguage } from "@/src/domain/text/languages";
import { describeTrack } from "@/src/domain/tracks/describeTrack";
import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import BottomSheet from "../ui/BottomSheet";
import ConfirmSheet from "../ui/ConfirmSheet";
import LanguageSheet from "../ui/LanguageSheet";
import ListRow from "../ui/ListRow";

type Props = { track: SubtitleTrack; onClose: () => void };

const TrackOptionsSheet = ({ track, onClose }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const editingGate = usePremiumGate("editing");
  const runUpdateTrack = useAction(updateTrack);
  const runRemoveTrack = useAction(removeTrack);
  const [sheetName, setSheetName] = useState<"language" | "remove" | null>(
    null,
  );
  const { title } = describeTrack(track);

  const openEditor = (): void => {
    onClose();
    navigation.navigate("Editor", {
      mediaId: track.mediaId,
      trackId: track.id,
    });
  };

  return (
    <>
      <BottomSheet title={title} onClose={onClose}>
        <ListRow
          title="Language"
          detail={describeLanguage(track.language).name}
          icon="language"
          onPress={() => setSheetName("language")}
        />
        <ListRow
          title="Edit"
          icon="edit"
          isLocked={editingGate.isLocked}
          onPress={() => editingGate.runIfUnlocked(openEditor)}
        />
        <ListRow
          title="Remove track"
          icon="delete-outline"
          isDestructive
          onPress={() => setSheetName("remove")}
        />
      </BottomSheet>
      {sheetName === "language" && (
        <LanguageSheet
          title="Track language"
          tags={TRANSLATION_LANGUAGE_TAGS}
          firstOption={describeLanguage(UNDETERMINED_LANGUAGE)}
          selectedTag={track.language}
          onSelect={(language) => runUpdateTrack(track.id, { language })}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === "remove" && (
        <ConfirmSheet
          title={`Remove ${title}?`}
          message={
            track.origin === "file"
              ? "Its lines are removed from Cuewren. Your subtitle file stays where it is."
              : "Its lines are removed from Cuewren. This can't be undone."
          }
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => runRemoveTrack(track)}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
};

export default TrackOptionsSheet;
