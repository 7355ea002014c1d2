import { getDocumentAsync } from "expo-document-picker";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

import { getDocumentAccess } from "@/modules/document-access/documentAccess";
import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createPhoneFilePicker } from "./createPhoneFilePicker";

jest.mock("expo-document-picker");
jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expoFileSystemMock"),
);
jest.mock("@/modules/document-access/documentAccess");

const CONTENT_URI =
  "content://com.android.providers.media.documents/document/video%3A42";

const picker = createPhoneFilePicker();
const persistedUris = new Set<string>();
const documentAccess = {
  listPersistedUris: async () => [...persistedUris],
  persistPermission: jest.fn(async (uri) => void persistedUris.add(uri)),
  releasePermission: async (uri) => void persistedUris.delete(uri),
};

const pickUri = async (uri: string) => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "Ep 2.mkv", size: 7 }],
  });
  return (await picker.pickMediaFiles())[0];
};

beforeEach(() => {
  persistedUris.clear();
  jest.mocked(getDocumentAccess).mockReturnValue(documentAccess);
});

test("a content URI is persistent and has its display name", async () => {
  expect(await pickUri(CONTENT_URI)).toEqual({
    uri: CONTENT_URI,
    name: "Ep 2.mkv",
    sizeBytes: 7,
    isPersistent: true,
  });
});

test("a temporary copy is not persistent", async () => {
  expect((await pickUri("file:///tmp/Inbox/Ep%202.mkv")).isPersistent).toBe(
    false,
  );
});

test("a document whose provider refuses a persistent permission is not persistent", async () => {
  documentAccess.persistPermission.mockRejectedValueOnce(
    new Error("No persistable permission grants found"),
  );
  expect((await pickUri(CONTENT_URI)).isPersistent).toBe(false);
});

test("no permission is persisted beyond Android's limit, which would revoke an older one", async () => {
  for (let index = 0; index < 512; index++)
    persistedUris.add(`content://documents/${index}`);
  expect((await pickUri(CONTENT_URI)).isPersistent).toBe(false);
});

test("cancelling returns no files", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickMediaFiles()).toEqual([]);
});

test("a SecurityException rejects with StoragePermissionError", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockRejectedValue(
      new Error("java.lang.SecurityException: Permission Denial"),
    );
  await expect(picker.pickMediaFiles()).rejects.toThrow(StoragePermissionError);
});

if (Platform.OS === "android") {
  test("releaseFile gives up the persisted permission", async () => {
    await picker.releaseFile((await pickUri(CONTENT_URI)).uri);
    expect(persistedUris.size).toBe(0);
  });
} else {
  test("releaseFile deletes the temporary copy", async () => {
    const copyPath = path.join(createTemporaryDirectory(), "film.mp4");
    fs.writeFileSync(copyPath, "film");
    await picker.releaseFile(`file://${copyPath}`);
    expect(fs.existsSync(copyPath)).toBe(false);
  });
}
