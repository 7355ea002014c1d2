import type { Caster } from "@/src/services/caster";

import { createPhonePeerConnection } from "./createPhonePeerConnection";
import type { AdapterDependencies } from "../../common/adapterDependencies";
import { combineCastProviders } from "../../common/cast/combineCastProviders";
import { createReceiverProvider } from "../../common/cast/createReceiverProvider";
import { createDlnaProvider } from "../../common/dlna/createDlnaProvider";
import type { DlnaDependencies } from "../../common/dlna/dlnaDependencies";
import { PHONE_SOCKETS } from "../dlna/phoneSockets";

export const createPhoneCaster = (
  dependencies: AdapterDependencies & Omit<DlnaDependencies, "sockets">,
): Caster =>
  combineCastProviders(dependencies.backendUrl, {
    receiver: createReceiverProvider(dependencies, createPhonePeerConnection),
    dlna: createDlnaProvider({ ...dependencies, sockets: PHONE_SOCKETS }),
  });
