import type { Caster, DlnaProvider } from "@/src/services/caster";

import { createPhonePeerConnection } from "./createPhonePeerConnection";
import type { AdapterDependencies } from "../../common/adapterDependencies";
import { combineCastProviders } from "../../common/cast/combineCastProviders";
import { createReceiverProvider } from "../../common/cast/createReceiverProvider";

export const createPhoneCaster = (
  dependencies: AdapterDependencies,
  dlna?: DlnaProvider,
): Caster =>
  combineCastProviders(dependencies.backendUrl, {
    receiver: createReceiverProvider(dependencies, createPhonePeerConnection),
    dlna,
  });
