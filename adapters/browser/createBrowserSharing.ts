import { setStringAsync } from "expo-clipboard";

import { UserFacingError } from "@/src/domain/errors";
import type { Sharing } from "@/src/services/sharing";

import { getFile } from "./files/originFileSystem";

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Returns false when the browser has no share sheet for `data`, or the user gesture has expired. */
const openShareSheet = async (data: ShareData): Promise<boolean> => {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const wasDismissed =
      error instanceof DOMException && error.name === "AbortError";
    return wasDismissed;
  }
};

const downloadFile = (file: File): void => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
};

const copyText = async (text: string): Promise<void> => {
  if (!(await setStringAsync(text)))
    throw new UserFacingError("This browser didn't allow copying");
};

export const createBrowserSharing = (): Sharing => ({
  copyText,

  async shareFile({ uri, fileName, mimeType }) {
    // The copy keeps a download valid after the caller deletes `uri`.
    const copy = await new Response((await getFile(uri)).stream()).blob();
    const file = new File([copy], fileName, { type: mimeType });
    if (!(await openShareSheet({ files: [file] }))) downloadFile(file);
  },

  async shareText(text) {
    if (await openShareSheet({ text })) return "shared";
    await copyText(text);
    return "copied";
  },
});
