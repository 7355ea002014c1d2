import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runOnHermes } from "@/dev/hermes/runOnHermes";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { DOMAIN_CASES, parseBytes } from "./domainCases";

const SUBTITLES_DIRECTORY = path.join(__dirname, "../../fixtures/subtitles");

const subtitleFiles = readdirSync(SUBTITLES_DIRECTORY)
  .filter((name) => !name.endsWith(".json"))
  .map((name) => ({
    name,
    bytes: [...readFileSync(path.join(SUBTITLES_DIRECTORY, name))],
  }));

/** The Hermes VM cannot read files, so the entry module contains the fixtures' bytes. */
const ENTRY_SOURCE = `
  import ${JSON.stringify(require.resolve("./polyfills"))};
  import { DOMAIN_CASES, parseBytes } from ${JSON.stringify(require.resolve("./domainCases"))};
  const results = {};
  for (const [name, runCase] of Object.entries(DOMAIN_CASES)) results[name] = runCase();
  for (const { name, bytes } of ${JSON.stringify(subtitleFiles)}) results[name] = parseBytes(bytes);
  console.log(JSON.stringify(results));`;

let hermesResults;

beforeAll(async () => {
  const entryPath = path.join(createTemporaryDirectory(), "entry.js");
  writeFileSync(entryPath, ENTRY_SOURCE);
  hermesResults = JSON.parse(await runOnHermes(entryPath));
});

test.each(Object.entries(DOMAIN_CASES))(
  "%s: Hermes agrees with Node",
  (name, runCase) => {
    const expected = runCase();
    expect(expected).not.toHaveLength(0);
    expect(hermesResults[name]).toEqual(expected);
  },
);

test.each(subtitleFiles)(
  "parsing $name: Hermes agrees with Node",
  ({ name, bytes }) => {
    expect(hermesResults[name]).toEqual(parseBytes(bytes));
  },
);
