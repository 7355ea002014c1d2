import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string(),
  author: z
    .union([
      z.string(),
      z.object({ name: z.string() }).transform(({ name }) => name),
    ])
    .optional(),
  repository: z
    .union([
      z.string(),
      z.object({ url: z.string() }).transform(({ url }) => url),
    ])
    .optional(),
});

export type ComponentLicence = {
  name: string;
  licence: string;
  sourceUrl: string;
  text: string;
};

/** Throws when scripts/licences/texts has no file for `spdxId`. */
export const readStandardText = (
  spdxId: string,
  copyrightHolder: string,
): string =>
  `Copyright (c) ${copyrightHolder}\n\n${readFileSync(path.join(__dirname, "texts", `${spdxId}.txt`), "utf8")}`;

/** Reads a file, or every file below a directory. */
const readTextFiles = (entryPath: string): string[] =>
  statSync(entryPath).isDirectory()
    ? readdirSync(entryPath).flatMap((name) =>
        readTextFiles(path.join(entryPath, name)),
      )
    : [readFileSync(entryPath, "utf8")];

/** Converts the forms of package.json's `repository` field to a web address. */
const normalizeRepositoryUrl = (repository: string): string =>
  repository
    .replace(/^(github:)?(?=[\w-]+\/[\w.-]+$)/, "https://github.com/")
    .replace(/^git@([^:]+):/, "https://$1/")
    .replace(/^(git\+)?\w+:\/\/(git@)?/, "https://")
    .replace(/\.git$/, "");

/** Uses the package's own licence files, or the standard text of its licence when it publishes none. */
export const readPackageLicence = (directory: string): ComponentLicence => {
  const { name, version, license, author, repository } = manifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")),
  );
  const packageText = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .flatMap((fileName) => readTextFiles(path.join(directory, fileName)))
    .join("\n\n");
  // Of alternatives such as "(MIT OR Apache-2.0)", the first is taken.
  const spdxId = license.replace(/^\(?(\S+) OR .*/, "$1");
  return {
    name,
    licence: license,
    sourceUrl: repository
      ? normalizeRepositoryUrl(repository)
      : `npm:${name}@${version}`,
    text:
      packageText || readStandardText(spdxId, author || `the ${name} authors`),
  };
};
