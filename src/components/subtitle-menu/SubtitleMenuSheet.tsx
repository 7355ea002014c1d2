import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { attachSubtitleFile } from "@/src/actions/subtitles/attachSubtitleFile";
import { useAction } from "@/src/hooks/useAction";
import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import SubtitleToolRows from "./SubtitleToolRows";
import TrackSettingRows from "./TrackSettingRows";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";

type Props = { mediaId: string; onClose: () => void };

const SubtitleMenuSheet = ({ mediaId, onClose }: Props): ReactNode => {
  const palette = usePalette();
  const attachFile = useAction(attachSubtitleFile);

  const loadFile = (): void => {
    onClose();
    void attachFile(mediaId);
  };

  return (
    <BottomSheet title="Subtitles" onClose={onClose}>
      <TrackSettingRows mediaId={mediaId} />
      <View style={[styles.divider, { backgroundColor: palette.divider }]} />
      <ListRow title="Load a file" icon="file-open" onPress={loadFile} />
      <SubtitleToolRows mediaId={mediaId} onNavigate={onClose} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
  },
});

export default SubtitleMenuSheet;
