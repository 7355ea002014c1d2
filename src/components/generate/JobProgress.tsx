import formatDuration from "format-duration";
import compact from "lodash/compact";
import type { ReactNode } from "react";

import { cancelGeneration } from "@/src/actions/generate/cancelGeneration";
import { getJobKey } from "@/src/actions/generate/jobRecords";
import type { GenerationJob } from "@/src/data/generationJob";
import { SPEECH_MODEL_NAMES } from "@/src/data/speechModel";
import { describeLanguage } from "@/src/domain/text/languages";
import { useElapsedMs } from "@/src/hooks/generate/useElapsedMs";
import { useAction } from "@/src/hooks/useAction";
import { useTask } from "@/src/hooks/useTask";

import LatestLines from "./LatestLines";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import TaskProgress from "../ui/TaskProgress";

type Props = { job: GenerationJob; onWatch: () => void };

const JobProgress = ({ job, onWatch }: Props): ReactNode => {
  const cancelJob = useAction(cancelGeneration);
  const elapsedMs = useElapsedMs(job);
  const task = useTask(getJobKey(job.id)) ?? {
    label: "Generating subtitles",
    progress: job.progress,
  };
  const details = compact([
    `${formatDuration(elapsedMs)} elapsed`,
    `${SPEECH_MODEL_NAMES[job.model]} model`,
    job.recognizedLanguage && describeLanguage(job.recognizedLanguage).name,
  ]);

  return (
    <>
      <TaskProgress
        task={{ ...task, cancelTask: () => cancelJob(job.id) }}
        detail={details.join(" · ")}
      />
      {job.state === "queued" ? (
        <Banner
          severity="info"
          message="Items are processed one at a time. This one starts by itself."
        />
      ) : (
        <Button
          label="Watch while lines arrive"
          icon="play-arrow"
          onPress={onWatch}
        />
      )}
      {job.state === "running" && <LatestLines jobId={job.id} />}
    </>
  );
};

export default JobProgress;
