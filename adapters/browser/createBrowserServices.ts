import { buf as computeCrc32 } from "crc-32";

import type { Services } from "@/src/services/services";

import { createCommonServices } from "../common/createCommonServices";
import { createBrowserBilling } from "./billing/createBrowserBilling";
import { createBrowserCaster } from "./cast/createBrowserCaster";
import { createBrowserSharing } from "./createBrowserSharing";
import { createTabCoordinator } from "./createTabCoordinator";
import { createBrowserFilePicker } from "./files/createBrowserFilePicker";
import { createBrowserFileStore } from "./files/createBrowserFileStore";
import { createBrowserMediaToolkit } from "./media/createBrowserMediaToolkit";
import { createBrowserPdfRenderer } from "./pdf/createBrowserPdfRenderer";
import { createBrowserDisplay } from "./player/createBrowserDisplay";
import { createBrowserPlayer } from "./player/createBrowserPlayer";
import { createBrowserSoundPlayer } from "./player/createBrowserSoundPlayer";
import { createBrowserTranscriber } from "./speech/createBrowserTranscriber";
import { createBrowserSqlite } from "./sqlite/createBrowserSqlite";
import { createForegroundExecution } from "../common/background/createForegroundExecution";
import { createSpeechModels } from "../common/speech/createSpeechModels";

export const createBrowserServices = (backendUrl: string): Services => {
  const { services, dependencies } = createCommonServices(
    backendUrl,
    createBrowserFileStore(),
  );
  const media = createBrowserMediaToolkit(dependencies);
  const speechModels = createSpeechModels(dependencies);
  return {
    ...services,
    backgroundExecution: createForegroundExecution(),
    billing: createBrowserBilling(),
    caster: createBrowserCaster(dependencies),
    computeCrc32,
    createPlayer: createBrowserPlayer,
    display: createBrowserDisplay(),
    filePicker: createBrowserFilePicker(),
    instanceCoordinator: createTabCoordinator(),
    media,
    pdfRenderer: createBrowserPdfRenderer(),
    sharing: createBrowserSharing(),
    soundPlayer: createBrowserSoundPlayer(),
    speechModels,
    sqlite: createBrowserSqlite(),
    transcriber: createBrowserTranscriber({
      ...dependencies,
      media,
      speechModels,
    }),
  };
};
