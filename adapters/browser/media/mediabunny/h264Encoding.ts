import { Quality } from "mediabunny";

import { KEYFRAME_INTERVAL_SECONDS } from "@/src/domain/media/encodingSettings";

type H264Settings = {
  codec: "avc";
  quality: Quality;
  keyFrameInterval: number;
};

export const getH264Settings = (bitrate: number): H264Settings => ({
  codec: "avc",
  quality: new Quality({ bitrate }),
  keyFrameInterval: KEYFRAME_INTERVAL_SECONDS,
});
