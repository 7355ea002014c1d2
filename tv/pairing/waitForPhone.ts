import {
  createPeerLink,
  type PeerLink,
} from "@/adapters/common/cast/createPeerLink";
import { waitForDelay } from "@/adapters/common/speech/waitForDelay";

import {
  fetchOffer,
  registerTv,
  RegistrationExpiredError,
  sendAnswer,
} from "./signalling";
import { showPairingScreen } from "../view/showPairingScreen";

const POLL_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 3000;

const waitForOffer = async (token: string): Promise<string> => {
  while (true) {
    await waitForDelay(POLL_INTERVAL_MS, undefined);
    const offer = await fetchOffer(token);
    if (offer) return offer;
  }
};

/** Shows one code. Resolves with null when the phone that entered it cannot be reached. */
const attemptPairing = async (): Promise<PeerLink | null> => {
  const { token, name, code } = await registerTv();
  showPairingScreen(`Shown on your phone as “${name}”`, code);
  const offer = await waitForOffer(token);
  showPairingScreen("Connecting to your phone…");
  const link = createPeerLink(
    (configuration) => new RTCPeerConnection(configuration),
  );
  try {
    await sendAnswer(token, await link.createAnswer(offer));
  } catch (error) {
    link.close();
    throw error;
  }
  return (await link.waitUntilOpen()) ? link : null;
};

/** Shows the pairing screen, with a new code whenever one expires, until a phone is connected. */
export const waitForPhone = async (): Promise<PeerLink> => {
  showPairingScreen("Getting a code…");
  while (true) {
    try {
      const link = await attemptPairing();
      if (link) return link;
    } catch (error) {
      if (error instanceof RegistrationExpiredError) continue;
      showPairingScreen("Can't reach Cuewren. Check this TV's connection.");
      await waitForDelay(RETRY_DELAY_MS, undefined);
    }
  }
};
