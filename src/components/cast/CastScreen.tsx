import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { CAST_TASK_KEY } from "@/src/actions/cast/startCasting";
import { useCastSession } from "@/src/hooks/cast/useCastSession";
import { useCastStart } from "@/src/hooks/cast/useCastStart";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";
import type { CastDevice } from "@/src/services/caster";

import ConnectedTvCard from "./ConnectedTvCard";
import DeviceList from "./DeviceList";
import TvCodeCard from "./TvCodeCard";
import MissingItemScreen from "../library/MissingItemScreen";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";
import TaskProgress from "../ui/TaskProgress";

const CastScreen = ({ route }: ScreenProps<"Cast">): ReactNode => {
  const { mediaId } = route.params;
  const item = useRecord("mediaItems", mediaId);
  const session = useCastSession();
  const task = useTask(CAST_TASK_KEY);
  const { castTo, codeError, clearCodeError } = useCastStart(mediaId);
  const [chosenTvName, setChosenTvName] = useState<string | null>(null);
  const codeInputRef = useRef<TextInput>(null);

  const selectDevice = ({ id, kind, name }: CastDevice): void => {
    if (kind === "dlna") return castTo({ kind, deviceId: id });
    setChosenTvName(name);
    codeInputRef.current?.focus();
  };

  if (!item) return <MissingItemScreen title="Cast" />;

  return (
    <ScreenLayout title="Cast">
      <ScrollContent>
        {task && <TaskProgress task={task} detail={item.title} />}
        {session && !task && (
          <ConnectedTvCard
            session={session}
            item={item}
            onReplaceMedia={() => castTo("connectedTv")}
          />
        )}
        <DeviceList disabled={!!task} onSelect={selectDevice} />
        <TvCodeCard
          inputRef={codeInputRef}
          tvName={chosenTvName}
          refusal={codeError}
          disabled={!!task}
          onEdit={clearCodeError}
          onConnect={(code) => castTo({ kind: "receiver", code })}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default CastScreen;
