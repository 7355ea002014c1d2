import fc from "fast-check";
import omit from "lodash/omit";
import range from "lodash/range";

import { draftPatchSchema } from "@/src/data/draftPatch";
import {
  editStoredCues,
  typeEnd,
  typeStart,
  typeText,
} from "@/test/support/editorStates";
import { buildLoadedTrack } from "@/test/support/records";

import { applyDraftPatch, createDraftPatch } from "./draftPatch";

const buildStoredCues = (rows) => buildLoadedTrack(rows).cues;

/** Returns the patch as it is read back from storage. */
const createStoredPatch = (storedCues, draft) =>
  draftPatchSchema.parse(
    JSON.parse(JSON.stringify(createDraftPatch(storedCues, draft))),
  );

const omitRowKeys = ({ cues, issues, selectedIndex }) => ({
  cues: cues.map((cue) => omit(cue, "key")),
  issues,
  selectedIndex,
});

const commandArbitrary = fc.oneof(
  fc.string().map(typeText),
  fc.constantFrom("0:02.5", "9", "-1", "soon").map(typeStart),
  fc.constantFrom("0:02.5", "9", "").map(typeEnd),
  fc.nat(9000).map((playheadMs) => ({ type: "add", playheadMs })),
  fc.constantFrom(
    { type: "split", cursorIndex: null, playheadMs: null },
    { type: "mergeWithNext" },
    { type: "delete" },
    { type: "undo" },
  ),
);

test("applying a patch restores the cues, issues and selection after any edits", () => {
  const storedCues = buildStoredCues([
    [1000, 3000, "Eins zwei"],
    [1000, 2000, "Gleichzeitig"],
    [4000, 5000, "Drei"],
    [6000, 8000, "Vier fünf"],
  ]).map((cue) => ({ ...cue, italics: [{ start: 0, end: 3 }] }));

  fc.assert(
    fc.property(fc.nat(3), fc.array(commandArbitrary), (index, commands) => {
      const { draft } = editStoredCues(
        storedCues,
        { type: "select", index },
        ...commands,
      );

      const restoredDraft = applyDraftPatch(
        storedCues,
        createStoredPatch(storedCues, draft),
      );

      expect(omitRowKeys(restoredDraft)).toEqual(omitRowKeys(draft));
    }),
  );
});

test("the patch for one edit among 20,000 cues is under 300 bytes", () => {
  const storedCues = buildStoredCues(
    range(20_000).map((index) => [index, index + 1, "Zeile"]),
  );
  const { draft } = editStoredCues(storedCues, typeText("Neu"));

  expect(
    JSON.stringify(createDraftPatch(storedCues, draft)).length,
  ).toBeLessThan(300);
});

test("an edit stays on its cue when the track has gained earlier cues", () => {
  const storedCues = buildStoredCues([[4000, 5000, "Zwei"]]);
  const patch = createStoredPatch(
    storedCues,
    editStoredCues(storedCues, typeText("Neu")).draft,
  );

  const { cues } = applyDraftPatch(
    buildStoredCues([
      [1000, 2000, "Eins"],
      [4000, 5000, "Zwei"],
    ]),
    patch,
  );

  expect(cues.map(({ text }) => text)).toEqual(["Eins", "Neu"]);
});

test("an edit becomes a new cue when the track has lost its source", () => {
  const storedCues = buildStoredCues([[1000, 2000, "Eins"]]);
  const patch = createStoredPatch(
    storedCues,
    editStoredCues(storedCues, typeText("Neu")).draft,
  );

  const { cues } = applyDraftPatch(
    buildStoredCues([[4000, 5000, "Zwei"]]),
    patch,
  );

  expect(cues.map(({ text }) => text)).toEqual(["Neu", "Zwei"]);
});
