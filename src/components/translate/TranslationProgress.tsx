import type { ReactNode } from "react";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import type { RunningTask } from "@/src/storage/taskStore";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ScrollContent from "../ui/ScrollContent";
import TaskProgress from "../ui/TaskProgress";

type Props = { task: RunningTask; mediaId: string };

const TranslationProgress = ({ task, mediaId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <TaskProgress task={task} />
      <AppText color="textSecondary">
        No need to wait. Translation starts where you stopped watching, and each
        line appears in track B as soon as it is ready.
      </AppText>
      <Button
        label="Keep watching"
        icon="play-arrow"
        onPress={() => navigation.popTo("Player", { mediaId })}
      />
    </ScrollContent>
  );
};

export default TranslationProgress;
