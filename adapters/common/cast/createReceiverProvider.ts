import {
  type PairingRequest,
  pairingResponseSchema,
  receiverListSchema,
} from "@/src/data/castSignalling";
import { UserFacingError } from "@/src/domain/errors";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type { ReceiverProvider } from "@/src/services/caster";

import type { AdapterDependencies } from "../adapterDependencies";
import { createPeerLink, type PeerConnectionFactory } from "./createPeerLink";
import { createReceiverConnection } from "./createReceiverConnection";
import { fetchJson } from "../api/fetchJson";

/** Finds TVs that show Cuewren's page. The backend relays one offer and one answer, and nothing else. */
export const createReceiverProvider = (
  { backendUrl, files }: AdapterDependencies,
  createPeerConnection: PeerConnectionFactory,
): ReceiverProvider => ({
  async discover(signal) {
    const receivers = await fetchJson(
      `${backendUrl}/receivers`,
      receiverListSchema,
      { headers: {}, signal },
    );
    return receivers.map((receiver) => ({ ...receiver, kind: "receiver" }));
  },

  async connect({ code }, signal) {
    const link = createPeerLink(createPeerConnection);
    try {
      const body: PairingRequest = { code, offer: await link.createOffer() };
      const { name, answer } = await fetchJson(
        `${backendUrl}/receivers/pair`,
        pairingResponseSchema,
        { headers: {}, body, signal },
      );
      await link.acceptAnswer(answer);
      if (!(await rejectOnAbort(link.waitUntilOpen(), signal)))
        throw new UserFacingError(
          `Can't reach ${name}. Check that it is on the same Wi-Fi, and that Cuewren may use your local network.`,
        );
      return createReceiverConnection(link, name, files);
    } catch (error) {
      link.close();
      throw error;
    }
  },
});
