import prettyBytes from "pretty-bytes";
import { type ComponentProps, type ReactNode, useState } from "react";

import { fetchModelDownloadSize } from "@/src/actions/generate/modelAvailability";
import { SPEECH_MODEL_NAMES, type SpeechModel } from "@/src/data/speechModel";
import { useAction } from "@/src/hooks/useAction";

import Button from "../ui/Button";
import ConfirmSheet from "../ui/ConfirmSheet";

type Props = Pick<
  ComponentProps<typeof Button>,
  "label" | "icon" | "variant"
> & {
  model: SpeechModel;
  onStart: () => Promise<void>;
};

/** Calls `onStart`, after a size prompt when `model` has to be downloaded. */
const StartJobButton = ({
  model,
  onStart,
  ...buttonProps
}: Props): ReactNode => {
  const fetchDownloadSize = useAction(fetchModelDownloadSize);
  const [isBusy, setIsBusy] = useState(false);
  const [downloadBytes, setDownloadBytes] = useState<number>();

  const handlePress = async (): Promise<void> => {
    setIsBusy(true);
    const sizeBytes = await fetchDownloadSize(model);
    if (sizeBytes === null) await onStart();
    else setDownloadBytes(sizeBytes);
    setIsBusy(false);
  };

  return (
    <>
      <Button {...buttonProps} isBusy={isBusy} onPress={handlePress} />
      {downloadBytes !== undefined && (
        <ConfirmSheet
          title={`Download the ${SPEECH_MODEL_NAMES[model]} model?`}
          message={`It's a one-time download of ${prettyBytes(downloadBytes)}. After that, generating subtitles needs no connection.`}
          confirmLabel="Download"
          cancelLabel="Not now"
          onConfirm={onStart}
          onClose={() => setDownloadBytes(undefined)}
        />
      )}
    </>
  );
};

export default StartJobButton;
