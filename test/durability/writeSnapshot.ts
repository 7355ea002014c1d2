import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import { openLesson } from "@/src/actions/practice/openLesson";
import { isAppUri } from "@/src/domain/files/appUri";
import { FORMAT_VERSION_KEY } from "@/src/storage/keys";

import { openApp } from "./support/launchApp";
import { createPopulatedDisk } from "./support/learnerActions";

/** Records what the real actions store in the current format. It never overwrites a snapshot. */
const writeSnapshot = async () => {
  const disk = await createPopulatedDisk();
  const { context } = await openApp(disk);
  const lessons = await context.services.api.listPracticeVideos({});
  await openLesson(
    context,
    lessons.find(({ sourceLang }) => sourceLang !== "en"),
  );

  const snapshot = {
    entries: Object.fromEntries(disk.entries),
    gzippedFiles: Object.fromEntries(
      [...disk.files]
        .filter(([uri]) => isAppUri(uri))
        .map(([uri, bytes]) => [uri, gzipSync(bytes).toString("base64")]),
    ),
  };
  writeFileSync(
    `test/fixtures/storage/format-${disk.entries.get(FORMAT_VERSION_KEY)}.json`,
    `${JSON.stringify(snapshot, null, 2)}\n`,
    { flag: "wx" },
  );
};

void writeSnapshot();
