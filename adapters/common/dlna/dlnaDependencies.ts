import type { FileStore } from "@/src/services/fileStore";
import type { MediaToolkit } from "@/src/services/mediaToolkit";
import type { System } from "@/src/services/system";

import type { Sockets } from "./sockets";

export type DlnaDependencies = Pick<System, "createId"> & {
  sockets: Sockets;
  files: FileStore;
  media: Pick<MediaToolkit, "probeMedia" | "renderClip">;
};
