import "./polyfills";
import { registerFileWorker } from "./media/fileWorkerClient";
import { waitForPhone } from "./pairing/waitForPhone";
import { runReceiver } from "./runReceiver";
import { applyTheme } from "./view/applyTheme";

const receiveCasts = async (): Promise<never> => {
  const fileWorker = registerFileWorker();
  while (true) await runReceiver(await waitForPhone(), fileWorker);
};

applyTheme();
void receiveCasts();
