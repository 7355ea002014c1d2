import { writeFileSync } from "node:fs";
import path from "node:path";
import { crc32 } from "node:zlib";

import { createNodeSqlite } from "@/dev/node/createNodeSqlite";
import { exportToAnki } from "@/src/actions/saved/exportToAnki";

import { createTemporaryDirectory } from "./temporaryDirectory";

/** Exports all saved lines of `context` and returns the path of a copy of the shared file. */
export const exportPackage = async (context) => {
  const packagePath = path.join(createTemporaryDirectory(), "export.apkg");
  const shareFile = async ({ uri }) =>
    writeFileSync(packagePath, await context.services.files.readFile(uri));
  const services = {
    ...context.services,
    computeCrc32: crc32,
    sqlite: createNodeSqlite(),
    sharing: { shareFile },
  };
  await exportToAnki(
    { ...context, services },
    context.database.listRecords("savedLines"),
  );
  return packagePath;
};
