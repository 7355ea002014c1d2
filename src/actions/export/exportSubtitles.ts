import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { TaskOptions } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { assertPrintableSize } from "@/src/domain/export/assertPrintableSize";
import { createSafeFileName } from "@/src/domain/export/createSafeFileName";
import {
  canHoldTwoTracks,
  EXPORT_MIME_TYPES,
  type ExportFormat,
} from "@/src/domain/export/exportFormats";
import { buildStudySheet } from "@/src/domain/export/studySheet";
import { writeSrt } from "@/src/domain/export/writeSrt";
import { writeTxt } from "@/src/domain/export/writeTxt";
import { writeVtt } from "@/src/domain/export/writeVtt";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";

import type { AppContext } from "../appContext";
import { runTask } from "../runTask";
import { shareTemporaryFile } from "./shareTemporaryFile";

export const EXPORT_TASK_KEY = "export";

type ExportRequest = {
  title: string;
  format: ExportFormat;
  track: SubtitleTrack;
  /** Ignored for a format that holds one track. */
  secondTrack?: SubtitleTrack;
};

const loadTracks = async (
  { database }: AppContext,
  { format, track, secondTrack }: ExportRequest,
): Promise<LoadedTrack[]> => {
  const records =
    secondTrack && canHoldTwoTracks(format) ? [track, secondTrack] : [track];
  const tracks = await Promise.all(
    records.map(async (record) => ({
      ...record,
      cues: await database.loadCues(record.id),
    })),
  );
  const hasContent = tracks.some(({ cues, offsetMs }) =>
    cues.some((cue) => cue.text !== "" && cue.endMs + offsetMs > 0),
  );
  if (!hasContent) throw new UserFacingError("There are no lines to export");
  return tracks;
};

const createFileBytes = async (
  { services }: AppContext,
  { title, format }: ExportRequest,
  tracks: LoadedTrack[],
  options: TaskOptions,
): Promise<Uint8Array> => {
  const encoder = new TextEncoder();
  const { cues, offsetMs } = tracks[0];
  if (format === "srt") return encoder.encode(writeSrt(cues, offsetMs));
  if (format === "vtt") return encoder.encode(writeVtt(cues, offsetMs));

  const sheet = buildStudySheet(title, tracks);
  if (format === "txt") return encoder.encode(writeTxt(sheet));
  assertPrintableSize(sheet);
  return services.pdfRenderer.renderStudySheet(sheet, options);
};

/** `Film.es.srt` is the form in which players, Cuewren included, match a subtitle file to its media. */
const getFileName = (
  { title, format }: ExportRequest,
  tracks: LoadedTrack[],
): string => {
  const languages = tracks
    .map((track) => track.language)
    .filter((language) => language !== UNDETERMINED_LANGUAGE);
  return createSafeFileName(title, [...languages, format].join("."));
};

/** Writes the requested file and opens the share sheet for it. */
export const exportSubtitles = (
  context: AppContext,
  request: ExportRequest,
): Promise<void> => {
  const { format } = request;
  const label = `Preparing the ${format.toUpperCase()} file`;
  return runTask(context, { key: EXPORT_TASK_KEY, label }, async (task) => {
    const tracks = await loadTracks(context, request);
    const bytes = await createFileBytes(context, request, tracks, task);
    await shareTemporaryFile(
      context,
      {
        fileName: getFileName(request, tracks),
        mimeType: EXPORT_MIME_TYPES[format],
        writeFile: (uri) => context.services.files.writeFile(uri, bytes),
      },
      task.signal,
    );
  });
};

export const cancelExport = ({ tasks }: AppContext): void =>
  tasks.getState()[EXPORT_TASK_KEY]?.cancelTask();
