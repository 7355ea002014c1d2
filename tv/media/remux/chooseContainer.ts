import {
  type InputTrack,
  Mp3OutputFormat,
  Mp4OutputFormat,
  type OutputFormat,
  WebMOutputFormat,
} from "mediabunny";

type Container = { format: OutputFormat; mimeType: string };

/** Returns the first container in which this TV's Media Source Extensions accept `tracks`. */
export const chooseContainer = async (
  tracks: InputTrack[],
): Promise<Container> => {
  const codecs = await Promise.all(
    tracks.map((track) => track.getCodecParameterString()),
  );
  const containers: Container[] = [
    {
      format: new Mp4OutputFormat({ fastStart: "fragmented" }),
      mimeType: `video/mp4; codecs="${codecs}"`,
    },
    {
      format: new WebMOutputFormat({ appendOnly: true }),
      mimeType: `video/webm; codecs="${codecs}"`,
    },
  ];
  if (codecs.join() === "mp3") {
    const format = new Mp3OutputFormat({ xingHeader: false });
    containers.unshift({ format, mimeType: "audio/mpeg" });
  }
  const container = containers.find(({ mimeType }) =>
    MediaSource.isTypeSupported(mimeType),
  );
  if (!container)
    throw new Error(`MediaSource supports no container for codecs "${codecs}"`);
  return container;
};
