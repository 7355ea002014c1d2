import { Platform } from "react-native";

import { getChecksumModule } from "@/modules/checksum/checksumModule";
import type { Services } from "@/src/services/services";

import { createCommonServices } from "../common/createCommonServices";
import { createAndroidExecution } from "./background/createAndroidExecution";
import { createIosExecution } from "./background/createIosExecution";
import { createPhoneBilling } from "./billing/createPhoneBilling";
import { createPhoneCaster } from "./cast/createPhoneCaster";
import { createPhoneSharing } from "./createPhoneSharing";
import { createSingleInstanceCoordinator } from "./createSingleInstanceCoordinator";
import { createPhoneFilePicker } from "./files/createPhoneFilePicker";
import { createPhoneFileStore } from "./files/createPhoneFileStore";
import { createPhoneMediaToolkit } from "./media/createPhoneMediaToolkit";
import { createPhonePdfRenderer } from "./pdf/createPhonePdfRenderer";
import { createPhoneDisplay } from "./player/createPhoneDisplay";
import { createPhonePlayer } from "./player/createPhonePlayer";
import { createPhoneSoundPlayer } from "./player/createPhoneSoundPlayer";
import { createPhoneTranscriber } from "./speech/createPhoneTranscriber";
import { createPhoneSqlite } from "./sqlite/createPhoneSqlite";
import { createSpeechModels } from "../common/speech/createSpeechModels";

export const createPhoneServices = (backendUrl: string): Services => {
  const { services, dependencies } = createCommonServices(
    backendUrl,
    createPhoneFileStore(),
  );
  const media = createPhoneMediaToolkit(dependencies);
  const speechModels = createSpeechModels(dependencies);
  return {
    ...services,
    backgroundExecution:
      Platform.OS === "android"
        ? createAndroidExecution(services.system)
        : createIosExecution(),
    billing: createPhoneBilling(),
    caster: createPhoneCaster({
      ...dependencies,
      media,
      createId: services.system.createId,
    }),
    computeCrc32: (bytes) => getChecksumModule().computeCrc32(bytes),
    createPlayer: createPhonePlayer,
    display: createPhoneDisplay(),
    filePicker: createPhoneFilePicker(),
    instanceCoordinator: createSingleInstanceCoordinator(),
    media,
    pdfRenderer: createPhonePdfRenderer(),
    sharing: createPhoneSharing(),
    soundPlayer: createPhoneSoundPlayer(),
    speechModels,
    sqlite: createPhoneSqlite(),
    transcriber: createPhoneTranscriber({
      ...dependencies,
      media,
      speechModels,
    }),
  };
};
