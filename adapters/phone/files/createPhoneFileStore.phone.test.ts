import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

import { getBackupExclusion } from "@/modules/backup-exclusion/backupExclusion";
import { getDocumentAccess } from "@/modules/document-access/documentAccess";
import { StorageFullError } from "@/src/domain/errors";
import { getLocalPath, Paths } from "@/test/support/expoFileSystemMock";
import { FILE_STORE_CONTRACT } from "@/test/support/fileStoreContract";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createPhoneFileStore } from "./createPhoneFileStore";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expoFileSystemMock"),
);
jest.mock("@/modules/backup-exclusion/backupExclusion");
jest.mock("@/modules/document-access/documentAccess");

const files = createPhoneFileStore();
const excludeFromBackup = jest.fn();

const createPickedFile = () => {
  const filePath = path.join(createTemporaryDirectory(), "film.mp4");
  fs.writeFileSync(filePath, Uint8Array.of(1, 2, 3));
  return `${Platform.OS === "android" ? "content" : "file"}://${filePath}`;
};

beforeEach(() => {
  Paths.document = `file://${createTemporaryDirectory()}`;
  Paths.availableDiskSpace = Infinity;
  excludeFromBackup.mockClear();
  jest.mocked(getBackupExclusion).mockReturnValue({ excludeFromBackup });
  jest.mocked(getDocumentAccess).mockReturnValue({
    openDocument: async (uri) => fs.openSync(getLocalPath(uri), "r"),
    async readDocument(descriptor, offset, length) {
      const buffer = new Uint8Array(length);
      return buffer.subarray(
        0,
        fs.readSync(descriptor, buffer, 0, length, offset),
      );
    },
    closeDocument: fs.closeSync,
  });
});

test.each(FILE_STORE_CONTRACT)("$name", async ({ run, expected }) => {
  expect(await run(files)).toEqual(expected);
});

test("reads a picked file up to its end", async () => {
  const reader = await files.openReader(createPickedFile());
  expect([...(await reader.readBytes(1, 100))]).toEqual([2, 3]);
  reader.close();
});

test("importFile stores the picked file's bytes", async () => {
  await files.importFile(createPickedFile(), "app://media/a.mp4");
  expect([...(await files.readFile("app://media/a.mp4"))]).toEqual([1, 2, 3]);
});

test("importFile moves iOS's temporary copy and keeps Android's original", async () => {
  const pickedUri = createPickedFile();
  await files.importFile(pickedUri, "app://media/a.mp4");
  expect(await files.getFileSize(pickedUri)).toBe(
    Platform.select({ ios: null, android: 3 }),
  );
});

test("a copy that does not fit rejects with StorageFullError", async () => {
  Paths.availableDiskSpace = 2;
  await expect(
    files.copyFile(createPickedFile(), "app://media/a.mp4"),
  ).rejects.toThrow(StorageFullError);
});

test("cancelling during a copy deletes the partial file", async () => {
  const controller = new AbortController();
  await files.writeFile("app://clips/a", new Uint8Array(5_000_000));
  const copy = files.copyFile("app://clips/a", "app://media/b", {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(copy).rejects.toThrow("cancelled");
  expect(await files.listFiles("media")).toEqual([]);
});

test.each(["models", "converted"])(
  "only iOS marks %s as excluded from backups",
  async (directory) => {
    await files.writeFile(`app://${directory}/a`, Uint8Array.of(1));
    expect(excludeFromBackup.mock.calls).toEqual(
      Platform.select({
        ios: [[`${Paths.document}/${directory}`]],
        android: [],
      }),
    );
  },
);

test("saved lines stay in backups", async () => {
  await files.writeFile("app://saved-lines/a", Uint8Array.of(1));
  expect(excludeFromBackup).not.toHaveBeenCalled();
});
