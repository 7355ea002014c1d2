import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { startGeneration } from "@/src/actions/generate/startGeneration";
import type { GenerationJob } from "@/src/data/generationJob";
import type { MediaItem } from "@/src/data/mediaItem";
import { SPEECH_MODELS } from "@/src/data/speechModel";
import { isJobResumable } from "@/src/domain/speech/jobState";
import { describeAudioTrack } from "@/src/domain/tracks/describeAudioTrack";
import { useIsModelStored } from "@/src/hooks/generate/useIsModelStored";
import { useAction } from "@/src/hooks/useAction";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { usePlayerPrefs } from "@/src/hooks/usePlayerPrefs";

import ModelRow from "./ModelRow";
import SpokenLanguageRow from "./SpokenLanguageRow";
import StartJobButton from "./StartJobButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import OfflineBanner from "../ui/OfflineBanner";
import RadioRow from "../ui/RadioRow";
import TitledGroup from "../ui/TitledGroup";

type Props = { item: MediaItem; previousJob: GenerationJob | undefined };

const GenerateForm = ({ item, previousJob }: Props): ReactNode => {
  const startJob = useAction(startGeneration);
  const prefs = usePlayerPrefs(item.id);
  const [model, setModel] = useState(previousJob?.model ?? "fast");
  const [language, setLanguage] = useState(previousJob?.language ?? "auto");
  const [audioTrackIndex, setAudioTrackIndex] = useState(prefs.audioTrackIndex);
  const isStored = useIsModelStored(model);
  const isOnline = useIsOnline();
  const hasOutcomeAction =
    previousJob?.state === "done" || isJobResumable(previousJob);

  return (
    <>
      <TitledGroup title="Model">
        <Card role="radiogroup" aria-label="Model">
          {SPEECH_MODELS.map((option) => (
            <ModelRow
              key={option}
              model={option}
              isSelected={option === model}
              onPress={() => setModel(option)}
            />
          ))}
        </Card>
      </TitledGroup>
      {item.audioTracks.length > 1 && (
        <TitledGroup title="Audio track">
          <Card role="radiogroup" aria-label="Audio track">
            {item.audioTracks.map((track, index) => (
              <RadioRow
                key={index}
                title={describeAudioTrack(track, index)}
                isSelected={index === audioTrackIndex}
                onPress={() => setAudioTrackIndex(index)}
              />
            ))}
          </Card>
        </TitledGroup>
      )}
      <Card>
        <SpokenLanguageRow language={language} onChange={setLanguage} />
      </Card>
      {!isOnline && isStored === false && (
        <OfflineBanner message="You're offline. Connect once to download this model." />
      )}
      <StartJobButton
        label="Generate"
        icon="graphic-eq"
        variant={hasOutcomeAction ? "secondary" : "primary"}
        model={model}
        onStart={() =>
          startJob({ mediaId: item.id, model, language, audioTrackIndex })
        }
      />
      <AppText variant="secondary" color="textSecondary" style={styles.note}>
        Your audio never leaves this device.
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});

export default GenerateForm;
