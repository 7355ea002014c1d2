import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import { writeFileSync } from "node:fs";

import type { ThirdPartyNotices } from "@/src/data/thirdPartyNotices";

import { listBundledPackageDirectories } from "./licences/listBundledPackages";
import { NATIVE_COMPONENTS } from "./licences/nativeComponents";
import {
  type ComponentLicence,
  readPackageLicence,
  readStandardText,
} from "./licences/readPackageLicence";

const OUTPUT_PATH = "assets/licences.json";

/** Joins hard-wrapped lines so that each paragraph wraps at the width of the screen. */
const unwrapParagraphs = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");

const createNotices = (components: ComponentLicence[]): ThirdPartyNotices => {
  const sortedComponents = sortBy(
    components,
    ({ name }) => name.replace("@", "").toLowerCase(),
    "text",
  );
  const texts = uniq(
    sortedComponents.map(({ text }) => unwrapParagraphs(text)),
  );
  const notices = sortedComponents.map(
    ({ name, licence, sourceUrl, text }) => ({
      name,
      licence,
      sourceUrl,
      textIndex: texts.indexOf(unwrapParagraphs(text)),
    }),
  );
  return {
    notices: uniqBy(notices, ({ name, textIndex }) => `${name}/${textIndex}`),
    texts,
  };
};

/** Regenerates the data of the Licences screen. Run it after the dependencies change. */
const buildLicences = async (): Promise<void> => {
  const packages = (await listBundledPackageDirectories()).map(
    readPackageLicence,
  );
  const nativeComponents = NATIVE_COMPONENTS.map((component) => ({
    ...component,
    text: readStandardText(component.licence, component.copyrightHolder),
  }));
  const output = createNotices([...packages, ...nativeComponents]);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
  console.log(`Wrote ${output.notices.length} notices to ${OUTPUT_PATH}`);
};

void buildLicences();
