import { shareAsync } from "expo-sharing";
import fs from "node:fs";

import { getLocalPath, Paths } from "@/test/support/expoFileSystemMock";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createPhoneSharing } from "./createPhoneSharing";
import { getAppFile } from "./files/nativeFiles";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expoFileSystemMock"),
);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CLIP_URI = "app://clips/1.mp4";

const shareClip = (fileName) =>
  createPhoneSharing().shareFile({
    uri: CLIP_URI,
    fileName,
    mimeType: "video/mp4",
  });

beforeEach(() => {
  Paths.document = `file://${createTemporaryDirectory()}`;
  Paths.cache = `file://${createTemporaryDirectory()}`;
  getAppFile(CLIP_URI).write(Uint8Array.of(1));
});

test("a file is shared under its display name", async () => {
  await shareClip("Hola.mp4");
  expect(shareAsync).toHaveBeenLastCalledWith(
    `${Paths.cache}/shared/Hola.mp4`,
    {
      mimeType: "video/mp4",
    },
  );
});

test("a second share replaces the copy of the first", async () => {
  await shareClip("Hola.mp4");
  await shareClip("Gracias.mp4");
  expect(fs.readdirSync(getLocalPath(`${Paths.cache}/shared`))).toEqual([
    "Gracias.mp4",
  ]);
});
