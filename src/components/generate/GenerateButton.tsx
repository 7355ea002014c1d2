import prettyBytes from "pretty-bytes";
import { type ReactNode, useState } from "react";

import { fetchModelDownloadSize } from "@/src/actions/generate/modelAvailability";
import {
  type GenerationRequest,
  startGeneration,
} from "@/src/actions/generate/startGeneration";
import { SPEECH_MODEL_NAMES } from "@/src/data/speechModel";
import { useAction } from "@/src/hooks/useAction";

import Button from "../ui/Button";
import ConfirmSheet from "../ui/ConfirmSheet";

type Props = { request: GenerationRequest; isPrimary: boolean };

/** Starts the job, after a size prompt when its model has to be downloaded. */
const GenerateButton = ({ request, isPrimary }: Props): ReactNode => {
  const fetchDownloadSize = useAction(fetchModelDownloadSize);
  const startJob = useAction(startGeneration);
  const [isBusy, setIsBusy] = useState(false);
  const [downloadBytes, setDownloadBytes] = useState<number>();

  const handlePress = async (): Promise<void> => {
    setIsBusy(true);
    const sizeBytes = await fetchDownloadSize(request.model);
    if (sizeBytes === null) await startJob(request);
    else setDownloadBytes(sizeBytes);
    setIsBusy(false);
  };

  return (
    <>
      <Button
        label="Generate"
        icon="graphic-eq"
        variant={isPrimary ? "primary" : "secondary"}
        isBusy={isBusy}
        onPress={handlePress}
      />
      {downloadBytes !== undefined && (
        <ConfirmSheet
          title={`Download the ${SPEECH_MODEL_NAMES[request.model]} model?`}
          message={`It's a one-time download of ${prettyBytes(downloadBytes)}. After that, generating subtitles needs no connection.`}
          confirmLabel="Download"
          cancelLabel="Not now"
          onConfirm={() => startJob(request)}
          onClose={() => setDownloadBytes(undefined)}
        />
      )}
    </>
  );
};

export default GenerateButton;
