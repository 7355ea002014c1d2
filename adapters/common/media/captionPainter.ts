import type {
  CaptionDrawing,
  MeasureText,
} from "@/src/domain/captions/captionDrawing";
import type { Size } from "@/src/domain/subtitle-layout/subtitleMetrics";

/** A platform's text engine. The phones' FFmpeg build has neither libass nor drawtext. */
export type CaptionPainter = {
  measureText: MeasureText;
  /** Writes an 8-bit RGBA PNG. `fileUrl` comes from `FileStore.resolveUri`. */
  writePng(drawing: CaptionDrawing, size: Size, fileUrl: string): Promise<void>;
};
