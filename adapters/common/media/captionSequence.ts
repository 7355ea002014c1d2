import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { isEmptyCaption } from "@/src/domain/captions/captionTimeline";
import { layOutCaption } from "@/src/domain/captions/layOutCaption";
import { createAppUri, parseAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";
import type { ClipRequest } from "@/src/services/mediaToolkit";

import type { CaptionPainter } from "./captionPainter";
import { formatSeconds } from "./ffmpegArguments";

/** The captions of a clip as PNG files and a concat script, which is one FFmpeg input however many there are. */
type CaptionSequence = {
  scriptUri: string;
  writeFiles(options: TaskOptions): Promise<void>;
  /** Also deletes what a failed `writeFiles` wrote. */
  deleteFiles(): Promise<void>;
};

export const createCaptionSequence = (
  { files, painter }: { files: FileStore; painter: CaptionPainter },
  { plan, outputUri }: ClipRequest,
): CaptionSequence => {
  const prefix = parseAppUri(outputUri).fileName;
  const scriptUri = createAppUri("temporary", `${prefix}.ffconcat`);
  const imageUris = new Set<string>();

  return {
    scriptUri,

    async writeFiles({ signal, onProgress }) {
      const scriptLines = ["ffconcat version 1.0"];
      for (const [index, caption] of plan.captions.entries()) {
        throwIfCancelled(signal);
        const fileName = `${prefix}-${isEmptyCaption(caption) ? "empty" : index}.png`;
        const imageUri = createAppUri("temporary", fileName);
        if (!imageUris.has(imageUri)) {
          imageUris.add(imageUri);
          await painter.writePng(
            layOutCaption(caption, plan, painter.measureText),
            plan.frameSize,
            await files.resolveUri(imageUri),
          );
        }
        scriptLines.push(
          `file ${fileName}`,
          // The default rate of 25 would round each caption's start to 40 ms.
          "option framerate 1000",
          `duration ${formatSeconds(caption.endMs - caption.startMs)}`,
        );
        onProgress?.((index + 1) / plan.captions.length);
      }
      await files.writeFile(
        scriptUri,
        new TextEncoder().encode(scriptLines.join("\n")),
      );
    },

    async deleteFiles() {
      for (const uri of [scriptUri, ...imageUris]) await files.deleteFile(uri);
    },
  };
};
