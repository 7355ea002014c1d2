import {
  createTranscriber,
  type TranscriberDependencies,
} from "@/adapters/common/speech/createTranscriber";
import type { Transcriber } from "@/src/services/transcriber";

import { openPhoneEngine } from "./openPhoneEngine";

export const createPhoneTranscriber = (
  dependencies: TranscriberDependencies,
): Transcriber => createTranscriber(dependencies, openPhoneEngine);
