import { runAnkiScript } from "@/dev/anki/runAnkiScript";

import { pressButton } from "../browser/support/controls";
import { expect, test } from "../browser/support/fixtures";
import { subscribeToPremium } from "../browser/support/premium";
import {
  downloadPackage,
  FIRST_LINE,
  saveLines,
} from "../browser/support/savedLines";

test("Anki imports the browser's export with text, sound and picture", async ({
  page,
}) => {
  await subscribeToPremium(page);
  await saveLines(page, [FIRST_LINE]);
  await pressButton(page, "Export to Anki");
  const output = runAnkiScript("import_packages.py", [
    await downloadPackage(page),
  ]);
  expect(JSON.parse(output)).toMatchObject({
    cards: [
      {
        fields: { Line: FIRST_LINE, Picture: expect.stringContaining("<img") },
        questionSounds: [expect.stringMatching(/\.m4a$/)],
      },
    ],
    missingMedia: [],
  });
});
