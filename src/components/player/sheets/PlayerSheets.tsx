import type { ReactNode } from "react";

import SubtitleMenuSheet from "../../subtitle-menu/SubtitleMenuSheet";
import type { PlayerPartProps } from "../playerPartProps";
import RepeatSheet from "./RepeatSheet";
import ShortcutsSheet from "./ShortcutsSheet";
import SleepTimerSheet from "./SleepTimerSheet";
import SoundAndPictureSheet from "./SoundAndPictureSheet";
import StudyModesSheet from "./StudyModesSheet";

const PlayerSheets = (props: PlayerPartProps): ReactNode => {
  const { session, mediaId, view } = props;
  const closeSheet = (): void => view.setSheetName(null);

  switch (view.sheetName) {
    case "subtitles":
      return <SubtitleMenuSheet mediaId={mediaId} onClose={closeSheet} />;
    case "studyModes":
      return (
        <StudyModesSheet
          mediaId={mediaId}
          onOpenRepeatOptions={() => view.setSheetName("repeat")}
          onClose={closeSheet}
        />
      );
    case "repeat":
      return <RepeatSheet mediaId={mediaId} onClose={closeSheet} />;
    case "options":
      return <SoundAndPictureSheet {...props} onClose={closeSheet} />;
    case "sleepTimer":
      return (
        <SleepTimerSheet
          sleepTimer={session.sleepTimer}
          mediaId={mediaId}
          onClose={closeSheet}
        />
      );
    case "shortcuts":
      return <ShortcutsSheet onClose={closeSheet} />;
    case null:
      return null;
  }
};

export default PlayerSheets;
