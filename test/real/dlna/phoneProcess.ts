// Runs the DLNA provider inside the phone's network namespace. `startPhone` controls it over IPC.
import { randomUUID } from "node:crypto";
import { networkInterfaces } from "node:os";

import { createDlnaProvider } from "@/adapters/common/dlna/createDlnaProvider";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { NODE_SOCKETS } from "@/dev/node/nodeSockets";

import { INTERFACE_NAME } from "./createIsolatedNetwork";

if (
  Object.keys(networkInterfaces()).some(
    (name) => name !== "lo" && name !== INTERFACE_NAME,
  )
)
  throw new Error(
    "phoneProcess sends multicast and must run in a namespace from createIsolatedNetwork",
  );

const AV_TRANSPORT = "urn:schemas-upnp-org:service:AVTransport:1";

const files = createNodeFileStore(process.argv[2]);
const provider = createDlnaProvider({
  sockets: NODE_SOCKETS,
  files,
  media: createNodeMediaToolkit(files),
  createId: randomUUID,
});
let connection;
let location;

const methods = {
  discover: () => provider.discover(),
  async connect(deviceId) {
    location = deviceId;
    connection = await provider.connect({ kind: "dlna", deviceId });
    connection.addListener((event) => process.send(event));
  },
  loadMedia: (request) =>
    connection.loadMedia(request, {
      onProgress: (fraction) => process.send({ type: "progress", fraction }),
    }),
  setPresentation: (presentation) => connection.setPresentation(presentation),
  sendCommand: (command) => connection.sendCommand(command),
  disconnect: () => connection.disconnect(),
  /** Reads a field from gmediarender without the code under test. */
  async queryRenderer({ action, field }) {
    const response = await fetch(
      new URL("/upnp/control/rendertransport1", location),
      {
        method: "POST",
        headers: {
          "Content-Type": "text/xml",
          SOAPACTION: `"${AV_TRANSPORT}#${action}"`,
        },
        body: `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body><u:${action} xmlns:u="${AV_TRANSPORT}"><InstanceID>0</InstanceID></u:${action}></s:Body></s:Envelope>`,
      },
    );
    return new RegExp(`<${field}>([^<]*)`).exec(await response.text())[1];
  },
};

process.on("message", async ({ method, argument }) => {
  try {
    process.send({ type: "reply", result: await methods[method](argument) });
  } catch (error) {
    process.send({ type: "reply", errorMessage: `${error} (${error.cause})` });
  }
});
