import { EventEmitter, once } from "node:events";
import path from "node:path";

/** Starts `phoneProcess` on the FileStore in `rootDirectory`. Await each `callMethod` before the next. */
export const startPhone = (network, rootDirectory) => {
  const child = network.spawnProcess(
    "phone",
    [
      process.execPath,
      "--import",
      "tsx",
      path.join(__dirname, "phoneProcess.ts"),
      rootDirectory,
    ],
    { stdio: ["ignore", "inherit", "inherit", "ipc"] },
  );
  const messages = new EventEmitter();
  const phone = {
    statuses: [],
    endReasons: [],
    progressFractions: [],
    async callMethod(method, argument = undefined) {
      child.send({ method, argument });
      const [{ result, errorMessage }] = await once(messages, "reply");
      if (errorMessage) throw new Error(errorMessage);
      return result;
    },
  };
  child.on("message", (message) => messages.emit(message.type, message));
  child.on("exit", (exitCode) =>
    messages.emit("reply", {
      errorMessage: `phoneProcess exited with code ${exitCode}`,
    }),
  );
  messages.on("status", ({ status }) => phone.statuses.push(status));
  messages.on("closed", ({ reason }) => phone.endReasons.push(reason));
  messages.on("progress", ({ fraction }) =>
    phone.progressFractions.push(fraction),
  );
  return phone;
};
