import type { Caster } from "@/src/services/caster";

import type { AdapterDependencies } from "../../common/adapterDependencies";
import { combineCastProviders } from "../../common/cast/combineCastProviders";
import { createReceiverProvider } from "../../common/cast/createReceiverProvider";

export const createBrowserCaster = (
  dependencies: AdapterDependencies,
): Caster =>
  combineCastProviders(dependencies.backendUrl, {
    receiver: createReceiverProvider(
      dependencies,
      (configuration) => new RTCPeerConnection(configuration),
    ),
  });
