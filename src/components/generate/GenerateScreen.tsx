import type { ReactNode } from "react";

import { isJobActive } from "@/src/domain/speech/jobState";
import { useGenerationJob } from "@/src/hooks/generate/useGenerationJob";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import GenerateForm from "./GenerateForm";
import JobOutcome from "./JobOutcome";
import JobProgress from "./JobProgress";
import MissingItemScreen from "../library/MissingItemScreen";
import AppText from "../ui/AppText";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";

const GenerateScreen = ({
  navigation,
  route,
}: ScreenProps<"Generate">): ReactNode => {
  const { mediaId } = route.params;
  const item = useRecord("mediaItems", mediaId);
  const job = useGenerationJob(mediaId);
  const isActive = isJobActive(job);
  const openPlayer = (): void => navigation.popTo("Player", { mediaId });

  if (!item) return <MissingItemScreen title="Generate subtitles" />;

  return (
    <ScreenLayout title="Generate subtitles">
      {/* The key resets the scroll position when the form and the progress replace each other. */}
      <ScrollContent key={isActive ? "progress" : "form"}>
        <AppText variant="heading" numberOfLines={2}>
          {item.title}
        </AppText>
        {job && isActive && <JobProgress job={job} onWatch={openPlayer} />}
        {job && !isActive && <JobOutcome job={job} onWatch={openPlayer} />}
        {!isActive && <GenerateForm item={item} previousJob={job} />}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default GenerateScreen;
