import { z } from "zod";

import { type Cue, type CueContent, cueContentSchema } from "@/src/data/cue";
import { UserFacingError } from "@/src/domain/errors";

import { parseEntry } from "./entries";
import { createCuePageKey } from "./keys";
import { listPageKeys, splitIntoPages } from "./pages";

const cuePageSchema = z.array(cueContentSchema);

export const serializeCuePages = (cues: readonly CueContent[]): string[] =>
  splitIntoPages(
    cues.map((cue) => JSON.stringify(cueContentSchema.parse(cue))),
    (json) => json.length,
  ).map((page) => `[${page.join(",")}]`);

/** `firstIndex` is the number of cues on the preceding pages. */
export const parseCuePage = (
  json: string,
  ownerId: string,
  firstIndex: number,
): Cue[] => {
  const contents = parseEntry(json, cuePageSchema);
  if (!contents)
    throw new UserFacingError(
      "These subtitles are damaged. Load the file again.",
    );
  return contents.map((content, pageOffset) => {
    const index = firstIndex + pageOffset;
    return { ...content, id: `${ownerId}:${index}`, trackId: ownerId, index };
  });
};

export const listCuePageKeys = (
  ownerId: string,
  hasKey: (key: string) => boolean,
): string[] =>
  listPageKeys((pageIndex) => createCuePageKey(ownerId, pageIndex), hasKey);
