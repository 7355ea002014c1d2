import { type Input, VideoSampleSink } from "mediabunny";

import type { FrameRequest } from "@/src/services/mediaToolkit";

import { getTimestampSeconds, type MediaSource, openInput } from "./openInput";

const JPEG_QUALITY = 0.85;

const decodeFrame = async (
  input: Input,
  positionMs: number,
): Promise<OffscreenCanvas | null> => {
  const [track] = await input.getVideoTracks();
  if (!track || !(await track.canDecode())) return null;
  const timestampSeconds = Math.max(
    await getTimestampSeconds(input, positionMs),
    await track.getFirstTimestamp(),
  );
  // The first sample is the one displayed at the timestamp, or the next decodable one.
  for await (const sample of new VideoSampleSink(track).samples(
    timestampSeconds,
  )) {
    const canvas = new OffscreenCanvas(
      sample.displayWidth,
      sample.displayHeight,
    );
    // `draw` applies the rotation and the pixel aspect ratio.
    sample.draw(canvas.getContext("2d")!, 0, 0);
    sample.close();
    return canvas;
  }
  throw new Error(`No frame was decoded at positionMs ${positionMs}`);
};

const decodeCoverArt = async (input: Input): Promise<ImageBitmap> => {
  const { images = [] } = await input.getMetadataTags();
  const image = images.find(({ kind }) => kind === "coverFront") ?? images[0];
  if (!image)
    throw new Error("The source has no decodable video track or cover art");
  return createImageBitmap(new Blob([image.data as Uint8Array<ArrayBuffer>]));
};

export const captureJpeg = async (
  source: MediaSource,
  { positionMs, maximumWidth }: FrameRequest,
): Promise<Uint8Array> => {
  const input = openInput(source);
  const image =
    (await decodeFrame(input, positionMs)) ?? (await decodeCoverArt(input));
  const width = Math.min(image.width, maximumWidth);
  const height = Math.max(1, Math.round((image.height * width) / image.width));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await jpeg.arrayBuffer());
};
