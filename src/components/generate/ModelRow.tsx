import type { ReactNode } from "react";

import { SPEECH_MODEL_NAMES, type SpeechModel } from "@/src/data/speechModel";
import { useIsModelStored } from "@/src/hooks/generate/useIsModelStored";

import RadioRow from "../ui/RadioRow";

const MODEL_DESCRIPTIONS: Record<SpeechModel, string> = {
  fast: "Good for clear speech, such as podcasts",
  accurate: "Slower, but better with accents and noise",
};

type Props = { model: SpeechModel; isSelected: boolean; onPress: () => void };

const ModelRow = ({ model, ...rowProps }: Props): ReactNode => {
  const isStored = useIsModelStored(model);
  const storageText = isStored ? "On this device" : "One-time download";
  return (
    <RadioRow
      title={SPEECH_MODEL_NAMES[model]}
      detail={`${MODEL_DESCRIPTIONS[model]}\n${isStored === undefined ? "…" : storageText}`}
      {...rowProps}
    />
  );
};

export default ModelRow;
