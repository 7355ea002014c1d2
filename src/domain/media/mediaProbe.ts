import type { MediaItem } from "@/src/data/mediaItem";

/** Containers that some platform plays and seeks exactly. "mp4" covers MOV and M4A; "matroska" covers WebM. */
export type Container =
  "mp4" | "matroska" | "ogg" | "mp3" | "flac" | "wav" | "other";

/** "8-bit" and "10-bit" are 4:2:0. Hardware decoders rarely accept any other format. */
export type PixelFormat = "8-bit" | "10-bit" | "other";

export type VideoTrackProbe = {
  /** FFmpeg's codec name, such as `h264`. */
  codec: string;
  /** The container's identifier for the codec, such as `hev1`. */
  codecTag: string;
  pixelFormat: PixelFormat;
  width: number;
  height: number;
  /** The size after rotation and the pixel aspect ratio are applied. */
  displaySize: { width: number; height: number };
  /** False for reordered frames in AVI, which stores the decoding order only. */
  hasPresentationTimestamps: boolean;
};

export type AudioTrackProbe = MediaItem["audioTracks"][number] & {
  /** FFmpeg's codec name, such as `eac3`. */
  codec: string;
  /** 0 for a track that a broadcast recording declares but does not carry. */
  channelCount: number;
  /** In MP4 this is the track's "enabled" flag. */
  isDefault: boolean;
};

export type MediaProbe = {
  container: Container;
  /** 0 when the source does not state it, as in a live stream. */
  durationMs: number;
  /** The first timestamp of a local file. A converted copy moves it to 0. */
  startMs: number;
  hasVideo: boolean;
  hasCoverArt: boolean;
  isVariableBitrateMp3: boolean;
  /** True when the platform cannot seek in this file or extract from it, whatever its codecs. */
  needsRemux: boolean;
  /** The first video track. Cover art is not a video track. */
  videoTrack: VideoTrackProbe | null;
  audioTracks: AudioTrackProbe[];
};
