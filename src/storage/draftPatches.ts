import range from "lodash/range";

import { type DraftPatch, draftPatchSchema } from "@/src/data/draftPatch";

import type { Database } from "./database";
import { createDraftNamePrefix } from "./keys";
import { splitIntoPages } from "./pages";
import type { Transaction } from "./transaction";

/** Replaces the track's stored patch. Each page is a document, and a patch without changes has none. */
export const putDraftPatch = (
  transaction: Transaction,
  trackId: string,
  patch: DraftPatch,
): void => {
  transaction.deleteDraft(trackId);
  const pages = splitIntoPages(
    patch.changes,
    (change) => JSON.stringify(change).length,
  );
  pages.forEach((changes, pageIndex) =>
    transaction.putDocument(createDraftNamePrefix(trackId) + pageIndex, {
      ...patch,
      changes,
    }),
  );
};

/** Returns null when the track has no patch or one of its pages is damaged. */
export const loadDraftPatch = async (
  database: Database,
  trackId: string,
): Promise<DraftPatch | null> => {
  const namePrefix = createDraftNamePrefix(trackId);
  const pageCount = database.listDocumentNames(namePrefix).length;
  const pages = await database.loadDocuments(
    range(pageCount).map((pageIndex) => namePrefix + pageIndex),
    draftPatchSchema,
  );
  if (pages.length === 0 || !pages.every((page) => page !== undefined))
    return null;
  return { ...pages[0], changes: pages.flatMap((page) => page.changes) };
};
