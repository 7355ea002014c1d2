import { type ReactNode, useState } from "react";

import { attachSubtitleFile } from "@/src/actions/subtitles/attachSubtitleFile";
import { useAction } from "@/src/hooks/useAction";
import type { CastLimitations } from "@/src/services/caster";

import SubtitleToolRows from "./SubtitleToolRows";
import TrackSettingRows from "./TrackSettingRows";
import TrackSettingSheet, { type TrackSetting } from "./TrackSettingSheet";
import BottomSheet from "../ui/BottomSheet";
import ListRow from "../ui/ListRow";
import SheetColumns from "../ui/SheetColumns";

type Props = {
  mediaId: string;
  limitations?: CastLimitations;
  onClose: () => void;
};

const SubtitleMenuSheet = ({
  mediaId,
  limitations,
  onClose,
}: Props): ReactNode => {
  const attachFile = useAction(attachSubtitleFile);
  const [setting, setSetting] = useState<TrackSetting | null>(null);

  const loadFile = (): void => {
    onClose();
    void attachFile(mediaId);
  };

  // The setting's sheet replaces the menu, which would hide its effect on the picture.
  if (setting) {
    return (
      <TrackSettingSheet
        setting={setting}
        mediaId={mediaId}
        onClose={() => setSetting(null)}
      />
    );
  }

  return (
    <BottomSheet title="Subtitles" onClose={onClose}>
      <SheetColumns
        leading={
          <TrackSettingRows
            mediaId={mediaId}
            limitations={limitations}
            onOpenSetting={setSetting}
          />
        }
        trailing={
          <>
            <ListRow title="Load a file" icon="file-open" onPress={loadFile} />
            <SubtitleToolRows mediaId={mediaId} onNavigate={onClose} />
          </>
        }
      />
    </BottomSheet>
  );
};

export default SubtitleMenuSheet;
