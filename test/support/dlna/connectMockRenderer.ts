import { randomUUID } from "node:crypto";

import { createDlnaProvider } from "@/adapters/common/dlna/createDlnaProvider";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { NODE_SOCKETS } from "@/dev/node/nodeSockets";

import { startMockRenderer } from "./startMockRenderer";
import { buildProbe } from "../mediaProbes";
import { createTemporaryDirectory } from "../temporaryDirectory";

const cleanups = [];

afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/** The media file contains "original"; a rendered copy contains "burned". */
export const connectMockRenderer = async (rendererOptions = {}) => {
  const tv = await startMockRenderer(rendererOptions);
  const files = createNodeFileStore(createTemporaryDirectory());
  await files.writeFile("app://media/film.mp4", Buffer.from("original"));
  const media = {
    probeMedia: async () => buildProbe("mp4", "h264", ["aac"]),
    renderClip: jest.fn(({ outputUri }) =>
      files.writeFile(outputUri, Buffer.from("burned")),
    ),
  };
  const connection = await createDlnaProvider({
    sockets: NODE_SOCKETS,
    files,
    media,
    createId: randomUUID,
  }).connect({ kind: "dlna", deviceId: tv.location });

  const statuses = [];
  const endReasons = [];
  connection.addListener((event) =>
    event.type === "status"
      ? statuses.push(event.status)
      : endReasons.push(event.reason),
  );
  cleanups.push(connection.disconnect, tv.close);
  return { tv, connection, files, media, statuses, endReasons };
};
