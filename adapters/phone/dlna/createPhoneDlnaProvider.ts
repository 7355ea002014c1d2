import type { DlnaProvider } from "@/src/services/caster";
import type { Services } from "@/src/services/services";

import { PHONE_SOCKETS } from "./phoneSockets";
import { createDlnaProvider } from "../../common/dlna/createDlnaProvider";
import { keepScreenAwake } from "../../common/player/keepScreenAwake";

export const createPhoneDlnaProvider = ({
  files,
  media,
  system,
}: Pick<Services, "files" | "media" | "system">): DlnaProvider =>
  createDlnaProvider({
    sockets: PHONE_SOCKETS,
    files,
    media,
    createId: system.createId,
    keepScreenAwake,
  });
