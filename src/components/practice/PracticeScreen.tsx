import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { ApiOfflineError } from "@/src/domain/apiErrors";
import { getUserMessage } from "@/src/domain/errors";
import { EMPTY_LESSON_FILTER } from "@/src/domain/practice/lessons";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import LessonGrid from "./LessonGrid";
import Button from "../ui/Button";
import LoadingView from "../ui/LoadingView";
import StatusView from "../ui/StatusView";

const PracticeScreen = (): ReactNode => {
  const { api } = useAppContext().services;
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState(EMPTY_LESSON_FILTER);
  // The topic and language choices derive from the whole catalogue, so it is filtered on the device.
  const {
    data: lessons,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["practiceVideos"],
    queryFn: ({ signal }) => api.listPracticeVideos({}, signal),
    enabled: isOnline,
  });
  const retryButton = (
    <Button label="Retry" isBusy={isFetching} onPress={() => refetch()} />
  );

  if (!isOnline || error instanceof ApiOfflineError) {
    return (
      <StatusView
        icon="cloud-off"
        title="Practice needs a connection"
        message="Lessons are streamed. Your Library still works offline."
      >
        {retryButton}
      </StatusView>
    );
  }
  if (error) {
    return (
      <StatusView
        icon="error-outline"
        title="Can't load lessons"
        message={getUserMessage(error)}
      >
        {retryButton}
      </StatusView>
    );
  }
  if (!lessons) return <LoadingView label="Loading lessons" />;
  if (lessons.length === 0) {
    return (
      <StatusView
        icon="school"
        title="No lessons yet"
        message="Check again later, or study your own media in the Library."
      >
        {retryButton}
      </StatusView>
    );
  }
  return (
    <LessonGrid lessons={lessons} filter={filter} onChangeFilter={setFilter} />
  );
};

export default PracticeScreen;
