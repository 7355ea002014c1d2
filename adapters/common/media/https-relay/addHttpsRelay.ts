import { isHttpsUri } from "@/src/domain/media/remoteUri";

import {
  type HttpsRelay,
  type RelayDependencies,
  startHttpsRelay,
} from "./startHttpsRelay";
import { CLEARTEXT_PROTOCOLS, NETWORK_PROTOCOLS } from "../ffmpegArguments";
import type {
  FfmpegArgument,
  FfmpegProcess,
  FfmpegResult,
  FfmpegRunner,
} from "../ffmpegRunner";

const isHttpsInput = (argument: FfmpegArgument): argument is string =>
  typeof argument === "string" && isHttpsUri(argument);

/** Also removes TLS from the protocol whitelist, so that no URL in a playlist can bypass `relay`. */
const redirectArguments = (
  args: FfmpegArgument[],
  relay: HttpsRelay,
): FfmpegArgument[] =>
  args.map((argument) => {
    if (argument === NETWORK_PROTOCOLS) return CLEARTEXT_PROTOCOLS;
    return isHttpsInput(argument) ? relay.getRelayUrl(argument) : argument;
  });

/** FFmpeg skips an HLS segment that it cannot open and exits with 0, so a fetch error fails the run. */
const waitForRelayedExit = async (
  ffmpeg: FfmpegProcess,
  relay: HttpsRelay,
): Promise<FfmpegResult> => {
  const result = await ffmpeg.waitForExit().finally(relay.close);
  const fetchErrors = relay.listFetchErrors();
  return fetchErrors.length > 0
    ? { exitCode: 1, log: fetchErrors.join("\n") }
    : result;
};

/**
 * Makes `runner` read https inputs through the platform's `fetch`, which verifies certificates.
 * FFmpeg's own `tls_verify` has no trust store on iOS and is not applied to the segments of a playlist.
 */
export const addHttpsRelay = (
  runner: FfmpegRunner,
  dependencies: RelayDependencies,
): FfmpegRunner => ({
  ...runner,

  async runFfprobe(args, signal) {
    if (!args.some(isHttpsInput)) return runner.runFfprobe(args, signal);
    const relay = await startHttpsRelay(dependencies);
    try {
      return await runner.runFfprobe(redirectArguments(args, relay), signal);
    } finally {
      relay.close();
    }
  },

  async startFfmpeg(args) {
    if (!args.some(isHttpsInput)) return runner.startFfmpeg(args);
    const relay = await startHttpsRelay(dependencies);
    try {
      const ffmpeg = await runner.startFfmpeg(redirectArguments(args, relay));
      return {
        ...ffmpeg,
        waitForExit: () => waitForRelayedExit(ffmpeg, relay),
      };
    } catch (error) {
      relay.close();
      throw error;
    }
  },
});
