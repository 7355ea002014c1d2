import { type ReactNode, useState } from "react";

import { getTranslationTaskKey } from "@/src/actions/translate/translateTrack";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { CancellationError } from "@/src/domain/cancellation";
import { isSameLanguage } from "@/src/domain/translate/languageMatching";
import { findTranslatedTrack } from "@/src/domain/translate/trackTranslation";
import { useTargetLanguage } from "@/src/hooks/translate/useTargetLanguage";
import { useTrackTranslation } from "@/src/hooks/translate/useTrackTranslation";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useTask } from "@/src/hooks/useTask";

import TargetLanguageField from "./TargetLanguageField";
import TranslationProgress from "./TranslationProgress";
import TrackField from "../subtitles/TrackField";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OfflineBanner from "../ui/OfflineBanner";
import RequestErrorBanner from "../ui/RequestErrorBanner";
import ScrollContent from "../ui/ScrollContent";

const OFFLINE_MESSAGE = "Translation needs a connection";

type Props = { tracks: SubtitleTrack[]; defaultTrack: SubtitleTrack };

const TranslateForm = ({ tracks, defaultTrack }: Props): ReactNode => {
  const isOnline = useIsOnline();
  const task = useTask(getTranslationTaskKey(defaultTrack.mediaId));
  const translation = useTrackTranslation();
  const [sourceTrackId, setSourceTrackId] = useState(defaultTrack.id);
  const [target, setTarget] = useState(useTargetLanguage());

  if (task)
    return <TranslationProgress task={task} mediaId={defaultTrack.mediaId} />;

  const sourceTrack =
    tracks.find(({ id }) => id === sourceTrackId) ?? defaultTrack;
  const isTargetValid = !isSameLanguage({
    source: sourceTrack.language,
    target,
  });
  const earlierTrack = findTranslatedTrack(tracks, sourceTrack.id, target);
  const hasFailed =
    translation.isError &&
    translation.variables.sourceTrack.id === sourceTrack.id &&
    translation.variables.target === target &&
    !(translation.error instanceof CancellationError);
  const startTranslation = (): void =>
    translation.mutate({ sourceTrack, target });

  return (
    <ScrollContent>
      {hasFailed && (
        <RequestErrorBanner
          error={translation.error}
          offlineMessage={OFFLINE_MESSAGE}
          onRetry={startTranslation}
        />
      )}
      {!hasFailed && !isOnline && <OfflineBanner message={OFFLINE_MESSAGE} />}
      <TrackField
        title="Translate from"
        tracks={tracks}
        selectedTrack={sourceTrack}
        onSelect={setSourceTrackId}
      />
      <TargetLanguageField
        sourceLanguage={sourceTrack.language}
        selectedTag={isTargetValid ? target : null}
        onSelect={setTarget}
      />
      {earlierTrack && (
        <Banner
          severity="info"
          message={
            earlierTrack.cueCount < sourceTrack.cueCount
              ? `${earlierTrack.cueCount} of ${sourceTrack.cueCount} lines are translated and saved. Only the rest will be sent.`
              : "You already have this translation. Translate shows it again."
          }
        />
      )}
      <Button
        label="Translate"
        icon="translate"
        disabled={!isTargetValid}
        onPress={startTranslation}
      />
      <AppText variant="secondary" color="textSecondary">
        The translation becomes track B. The subtitle text is sent to the
        Cuewren server, which keeps none of it. Machine translation can make
        mistakes.
      </AppText>
    </ScrollContent>
  );
};

export default TranslateForm;
