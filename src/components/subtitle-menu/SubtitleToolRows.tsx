import type { ReactNode } from "react";

import { usePremiumGate } from "@/src/hooks/premium/usePremiumGate";
import { useMediaTracks } from "@/src/hooks/subtitles/useMediaTracks";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import ListRow from "../ui/ListRow";

type Props = { mediaId: string; onNavigate: () => void };

/** The rows of the subtitle menu that open another screen. */
const SubtitleToolRows = ({ mediaId, onNavigate }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const translationGate = usePremiumGate("translation");
  const editingGate = usePremiumGate("editing");
  const exportGate = usePremiumGate("export");
  const { tracks, tracksBySlot } = useMediaTracks(mediaId);
  const hasNoTracks = tracks.length === 0;

  const openScreen = (
    screen: "Generate" | "Translate" | "Sync" | "Export" | "Clips",
  ): void => {
    onNavigate();
    navigation.navigate(screen, { mediaId });
  };

  const openEditor = (): void => {
    const track = tracksBySlot.a ?? tracksBySlot.b ?? tracks[0];
    onNavigate();
    navigation.navigate("Editor", { mediaId, trackId: track.id });
  };

  return (
    <>
      <ListRow
        title="Generate"
        icon="graphic-eq"
        onPress={() => openScreen("Generate")}
      />
      <ListRow
        title="Translate"
        icon="translate"
        disabled={hasNoTracks}
        isLocked={translationGate.isLocked}
        onPress={() =>
          translationGate.runIfUnlocked(() => openScreen("Translate"))
        }
      />
      <ListRow
        title="Sync"
        icon="sync-alt"
        disabled={hasNoTracks}
        onPress={() => openScreen("Sync")}
      />
      <ListRow
        title="Edit"
        icon="edit"
        disabled={hasNoTracks}
        isLocked={editingGate.isLocked}
        onPress={() => editingGate.runIfUnlocked(openEditor)}
      />
      <ListRow
        title="Export"
        icon="ios-share"
        disabled={hasNoTracks}
        isLocked={exportGate.isLocked}
        onPress={() => exportGate.runIfUnlocked(() => openScreen("Export"))}
      />
      <ListRow title="Clips" icon="movie" onPress={() => openScreen("Clips")} />
    </>
  );
};

export default SubtitleToolRows;
