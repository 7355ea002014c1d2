import type { FileStore } from "@/src/services/fileStore";

type ContractCase = {
  name: string;
  /** Refers to nothing outside itself, because the browser test serializes it into the page. */
  run(files: FileStore): Promise<unknown>;
  expected: unknown;
};

/** The behaviour that every FileStore adapter shares. Each case starts with an empty `clips` and `media`. */
export const FILE_STORE_CONTRACT: ContractCase[] = [
  {
    name: "writeFile replaces a longer file",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1, 2, 3));
      await files.writeFile("app://clips/a", Uint8Array.of(9));
      return [...(await files.readFile("app://clips/a"))];
    },
    expected: [9],
  },
  {
    name: "getFileSize distinguishes an empty file from a missing one",
    async run(files) {
      await files.writeFile("app://clips/a", new Uint8Array());
      return [
        await files.getFileSize("app://clips/a"),
        await files.getFileSize("app://clips/b"),
      ];
    },
    expected: [0, null],
  },
  {
    name: "a reader serves concurrent reads at different offsets",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1, 2, 3, 4));
      const reader = await files.openReader("app://clips/a");
      const chunks = await Promise.all([
        reader.readBytes(2, 2),
        reader.readBytes(0, 1),
      ]);
      reader.close();
      return chunks.map((chunk) => [...chunk]);
    },
    expected: [[3, 4], [1]],
  },
  {
    name: "a read is short at the end of the file and empty beyond it",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1, 2, 3));
      const reader = await files.openReader("app://clips/a");
      const chunks = [
        await reader.readBytes(2, 8),
        await reader.readBytes(7, 8),
      ];
      reader.close();
      return chunks.map((chunk) => [...chunk]);
    },
    expected: [[3], []],
  },
  {
    name: "many concurrent reads each return their own range",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1, 2, 3));
      const reader = await files.openReader("app://clips/a");
      const chunks = await Promise.all(
        Array.from({ length: 40 }, (_, offset) => reader.readBytes(offset, 2)),
      );
      reader.close();
      return chunks.slice(0, 5).map((chunk) => [...chunk]);
    },
    expected: [[1, 2], [2, 3], [3], [], []],
  },
  {
    name: "openReader rejects for a missing file",
    run: async (files) =>
      (await Promise.allSettled([files.openReader("app://clips/a")]))[0].status,
    expected: "rejected",
  },
  {
    name: "a writer truncates an existing file",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1, 2, 3));
      const writer = await files.openWriter("app://clips/a");
      await writer.writeBytes(Uint8Array.of(7));
      await writer.close();
      return [...(await files.readFile("app://clips/a"))];
    },
    expected: [7],
  },
  {
    name: "an appending writer creates the file and then extends it",
    async run(files) {
      for (const byte of [1, 2]) {
        const writer = await files.openWriter("app://clips/a", {
          append: true,
        });
        await writer.writeBytes(Uint8Array.of(byte));
        await writer.close();
      }
      return [...(await files.readFile("app://clips/a"))];
    },
    expected: [1, 2],
  },
  {
    name: "copyFile copies a file of several chunks and keeps the source",
    async run(files) {
      await files.writeFile("app://clips/a", new Uint8Array(5_000_000));
      await files.copyFile("app://clips/a", "app://media/b");
      return [
        await files.getFileSize("app://clips/a"),
        await files.getFileSize("app://media/b"),
      ];
    },
    expected: [5_000_000, 5_000_000],
  },
  {
    name: "copyFile reports progress up to 1",
    async run(files) {
      const fractions: number[] = [];
      await files.writeFile("app://clips/a", Uint8Array.of(1));
      await files.copyFile("app://clips/a", "app://media/b", {
        onProgress: (fraction) => fractions.push(fraction),
      });
      return fractions.pop();
    },
    expected: 1,
  },
  {
    name: "a cancelled copy leaves no file",
    async run(files) {
      const controller = new AbortController();
      controller.abort();
      await files.writeFile("app://clips/a", Uint8Array.of(1));
      const errorName = await files
        .copyFile("app://clips/a", "app://media/b", {
          signal: controller.signal,
        })
        .catch((error) => error.name);
      return [errorName, await files.listFiles("media")];
    },
    expected: ["CancellationError", []],
  },
  {
    name: "moveFile replaces the destination",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1));
      await files.writeFile("app://media/b", Uint8Array.of(2, 2));
      await files.moveFile("app://clips/a", "app://media/b");
      return [
        await files.getFileSize("app://clips/a"),
        [...(await files.readFile("app://media/b"))],
      ];
    },
    expected: [null, [1]],
  },
  {
    name: "deleteFile is idempotent",
    async run(files) {
      await files.writeFile("app://clips/a", Uint8Array.of(1));
      await files.writeFile("app://clips/b", Uint8Array.of(1));
      await files.deleteFile("app://clips/a");
      await files.deleteFile("app://clips/a");
      return files.listFiles("clips");
    },
    expected: ["app://clips/b"],
  },
  {
    name: "deleteFile rejects a URI outside the app's storage",
    run: (files) =>
      files.deleteFile("content://documents/1").catch((error) => error.message),
    expected: 'uri must start with "app://", received "content://documents/1"',
  },
  {
    name: "resolveUri passes a web address through",
    run: (files) => files.resolveUri("https://media.example/film.mp4"),
    expected: "https://media.example/film.mp4",
  },
];
