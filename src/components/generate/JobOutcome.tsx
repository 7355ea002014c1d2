import formatDuration from "format-duration";
import type { ReactNode } from "react";

import { cancelGeneration } from "@/src/actions/generate/cancelGeneration";
import { resumeGeneration } from "@/src/actions/generate/startGeneration";
import type { GenerationJob } from "@/src/data/generationJob";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import {
  isJobResumable,
  NO_SPEECH_MESSAGE,
} from "@/src/domain/speech/jobState";
import { formatCount } from "@/src/domain/text/formatCount";
import { describeLanguage } from "@/src/domain/text/languages";
import { useAction } from "@/src/hooks/useAction";
import { useRecord } from "@/src/hooks/useRecords";

import StartJobButton from "./StartJobButton";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OutcomeCard from "../ui/OutcomeCard";

type Props = { job: GenerationJob; onWatch: () => void };

const describeResult = (job: GenerationJob, track: SubtitleTrack): string =>
  [
    formatCount(track.cueCount, "line"),
    describeLanguage(track.language).name,
    `Done in ${formatDuration(job.elapsedMs)}`,
  ].join(" · ");

const describeFailure = ({ error, checkpointMs }: GenerationJob): string =>
  checkpointMs > 0
    ? `${error}\nThe lines up to ${formatDuration(checkpointMs)} are saved.`
    : `${error}`;

/** The result of a job that is done, failed or cancelled. */
const JobOutcome = ({ job, onWatch }: Props): ReactNode => {
  const track = useRecord("tracks", job.id);
  const resumeJob = useAction(resumeGeneration);
  const discardJob = useAction(cancelGeneration);

  if (job.state === "cancelled")
    return (
      <Banner severity="info" message="Cancelled. No subtitles were added." />
    );

  if (job.state === "done") {
    return (
      track && (
        <OutcomeCard
          icon="check-circle"
          title="Subtitles added"
          message={describeResult(job, track)}
        >
          <Button label="Watch" icon="play-arrow" onPress={onWatch} />
        </OutcomeCard>
      )
    );
  }

  if (isJobResumable(job)) {
    return (
      <OutcomeCard
        icon="error-outline"
        title="Generation failed"
        message={describeFailure(job)}
      >
        <StartJobButton
          label="Resume"
          model={job.model}
          onStart={() => resumeJob(job.id)}
        />
        <Button
          label="Discard"
          variant="text"
          onPress={() => discardJob(job.id)}
        />
      </OutcomeCard>
    );
  }

  return (
    <OutcomeCard
      icon="voice-over-off"
      title={NO_SPEECH_MESSAGE}
      message="This audio track seems to hold only music, noise or silence."
    />
  );
};

export default JobOutcome;
