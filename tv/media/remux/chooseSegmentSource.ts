import {
  AppendOnlyStreamTarget,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  WebMOutputFormat,
} from "mediabunny";

import type { ByteReader } from "@/src/domain/files/byteReader";

import { copyMp3Frames } from "./copyMp3Frames";
import { copyPackets, type MediaTrack, openTrackCursors } from "./copyPackets";
import type { SegmentAppender } from "./createSegmentAppender";

export type SegmentSource = {
  mimeType: string;
  /** Appends the media from `startSeconds`, or shortly before it, to the end. */
  writeSegments(startSeconds: number, appender: SegmentAppender): Promise<void>;
};

const createRemuxer =
  (
    tracks: MediaTrack[],
    format: OutputFormat,
  ): SegmentSource["writeSegments"] =>
  async (startSeconds, appender) => {
    const stream = new WritableStream({ write: appender.appendSegment });
    const output = new Output({
      format,
      target: new AppendOnlyStreamTarget(stream),
    });
    const cursors = await openTrackCursors(output, tracks, startSeconds);
    await output.start();
    await copyPackets(cursors, appender.waitForPlayhead);
    await output.finalize();
  };

/** Chooses the first container in which this TV's Media Source Extensions accept `tracks`. */
export const chooseSegmentSource = async (
  file: ByteReader,
  tracks: MediaTrack[],
): Promise<SegmentSource> => {
  const codecs = (
    await Promise.all(tracks.map((track) => track.getCodecParameterString()))
  ).join(",");
  const sources: SegmentSource[] = [
    {
      mimeType: `video/mp4; codecs="${codecs}"`,
      writeSegments: createRemuxer(
        tracks,
        new Mp4OutputFormat({ fastStart: "fragmented" }),
      ),
    },
    {
      mimeType: `video/webm; codecs="${codecs}"`,
      writeSegments: createRemuxer(
        tracks,
        new WebMOutputFormat({ appendOnly: true }),
      ),
    },
  ];
  if (codecs === "mp3") {
    sources.unshift({
      mimeType: "audio/mpeg",
      writeSegments: (startSeconds, appender) =>
        copyMp3Frames(file, tracks[0], startSeconds, appender),
    });
  }
  const source = sources.find(({ mimeType }) =>
    MediaSource.isTypeSupported(mimeType),
  );
  if (!source)
    throw new Error(`MediaSource supports no container for codecs "${codecs}"`);
  return source;
};
