import type { Cue } from "@/src/data/cue";
import type { MediaItem } from "@/src/data/mediaItem";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { createSharedFileName } from "@/src/domain/clips/describeClip";
import { createAppUri } from "@/src/domain/files/appUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
import { extractLineAudio } from "../media/extractLineAudio";
import { runTask } from "../runTask";

export const SHARE_AUDIO_TASK_KEY = "share-audio";

/** Shares the audio of `cue` as AAC. The extract is not kept. */
export const shareLineAudio = (
  context: AppContext,
  item: MediaItem,
  cue: Cue,
): Promise<void> =>
  runTask(
    context,
    { key: SHARE_AUDIO_TASK_KEY, label: "Preparing audio" },
    async (controls) => {
      const { sharing, system } = context.services;
      const outputUri = createAppUri("temporary", `${system.createId()}.m4a`);
      try {
        const range = await extractLineAudio(
          context,
          { item, cue, outputUri },
          controls,
        );
        throwIfCancelled(controls.signal);
        await sharing.shareFile({
          uri: outputUri,
          fileName: createSharedFileName(item.title, range.startMs, "m4a"),
          mimeType: "audio/mp4",
        });
      } finally {
        await deletePrivateFiles(context, [outputUri]);
      }
    },
  );
