import { getElement, setText, showScreen } from "./elements";

/** Without a `code`, a spinner is displayed in its position. */
export const showPairingScreen = (statusText: string, code = ""): void => {
  setText("pairing-status", statusText);
  setText("pairing-code", code);
  getElement("pairing-spinner").hidden = code !== "";
  showScreen("pairing");
};
