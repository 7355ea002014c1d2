import type { ReactNode } from "react";

import { locateMediaFile } from "@/src/actions/library/locateMediaFile";
import {
  PlaybackError,
  type PlaybackErrorKind,
} from "@/src/domain/playback/playbackError";
import { useAction } from "@/src/hooks/useAction";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import Button from "../ui/Button";
import OfflineBanner from "../ui/OfflineBanner";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

const ERROR_DESCRIPTIONS = {
  unreachable: {
    icon: "cloud-off",
    message: "Check the address and your connection, then try again.",
  },
  missingFile: {
    icon: "folder-off",
    message:
      "It may have been moved or deleted. Your subtitles and position are kept.",
  },
  unplayable: {
    icon: "videocam-off",
    message: "It may be damaged, or in a format that this device can't play.",
  },
} as const;

type Props = {
  mediaId: string;
  title: string;
  errorKind: PlaybackErrorKind;
  onRetry: () => void;
};

const PlaybackErrorView = ({
  mediaId,
  title,
  errorKind,
  onRetry,
}: Props): ReactNode => {
  const isOnline = useIsOnline();
  const locateFile = useAction(locateMediaFile);
  return (
    <ScreenLayout title={title}>
      <StatusView
        title={new PlaybackError(errorKind).message}
        {...ERROR_DESCRIPTIONS[errorKind]}
      >
        {errorKind === "unreachable" && !isOnline && <OfflineBanner />}
        {errorKind === "missingFile" ? (
          <Button
            label="Locate file"
            onPress={() => locateFile(mediaId).then(onRetry)}
          />
        ) : (
          <Button label="Retry" onPress={onRetry} />
        )}
      </StatusView>
    </ScreenLayout>
  );
};

export default PlaybackErrorView;
