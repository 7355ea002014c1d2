import fc from "fast-check";

import {
  runEditorCommands,
  typeEnd,
  typeStart,
  typeText,
} from "@/test/support/editorStates";
import { buildCues, buildLoadedTrack } from "@/test/support/records";

import { createDraft } from "./draft";
import { getRevisionCues } from "./draftCue";
import { hasChanges } from "./editorState";
import { listErrorIndexes } from "./validateCues";
import { parseVttMarkup } from "../subtitles/markup";

const FIRST_ROW = [1000, 3000, "one two"];
const SECOND_ROW = [4000, 6000, "three"];
const ROWS = [FIRST_ROW, SECOND_ROW];
const UNDO = { type: "undo" };
const REDO = { type: "redo" };
const DELETE = { type: "delete" };
const MERGE = { type: "mergeWithNext" };

const splitAt = (cursorIndex, playheadMs = null) => ({
  type: "split",
  cursorIndex,
  playheadMs,
});
const addAt = (playheadMs) => ({ type: "add", playheadMs });

const buildStyledRow = (startMs, endMs, markup) => [
  startMs,
  endMs,
  "",
  parseVttMarkup(markup),
];

const getSavedCues = (rows, ...commands) =>
  getRevisionCues(runEditorCommands(rows, ...commands).draft.cues);

const commandsArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom(UNDO, REDO, DELETE, MERGE),
    fc.string().map(typeText),
    fc.nat(8).map((index) => splitAt(index)),
    fc.nat(9000).map(addAt),
    fc.integer({ min: -1, max: 9 }).map(String).map(typeStart),
    fc.integer({ min: -1, max: 9 }).map(String).map(typeEnd),
  ),
);

test.each([
  [0, 0],
  [3500, 0],
  [4000, 1],
  [9000, 1],
])("position %d ms opens at index %d", (positionMs, expectedIndex) => {
  const { cues } = buildLoadedTrack(ROWS);
  expect(createDraft(cues, positionMs).selectedIndex).toBe(expectedIndex);
});

describe("split", () => {
  test("divides the time in proportion to the text", () => {
    expect(getSavedCues([[0, 1000, "ab cdefghi"]], splitAt(2))).toEqual(
      buildCues([
        [0, 200, "ab"],
        [200, 1000, "cdefghi"],
      ]),
    );
  });

  test("divides the time at a playhead inside the cue", () => {
    expect(getSavedCues([FIRST_ROW], splitAt(3, 2600))).toEqual(
      buildCues([
        [1000, 2600, "one"],
        [2600, 3000, "two"],
      ]),
    );
  });

  test.each([
    ["a\nb c d", ["a", "b c d"]],
    ["aa bb cc dd", ["aa bb", "cc dd"]],
    ["はい、そうですね", ["はい、", "そうですね"]],
    ["😀😁", ["😀", "😁"]],
  ])("without a cursor divides %j into %j", (text, expectedTexts) => {
    const cues = getSavedCues([[0, 1000, text]], splitAt(null));
    expect(cues.map((cue) => cue.text)).toEqual(expectedTexts);
  });

  test("keeps italics on both halves", () => {
    expect(
      getSavedCues([buildStyledRow(0, 1000, "a<i>bc</i>d")], splitAt(2)),
    ).toEqual(
      buildCues([
        buildStyledRow(0, 500, "a<i>b</i>"),
        buildStyledRow(500, 1000, "<i>c</i>d"),
      ]),
    );
  });

  test("does not divide a ruby base", () => {
    const ruby = "<ruby>漢字<rt>かんじ</rt></ruby>";
    expect(
      getSavedCues([buildStyledRow(0, 1000, `${ruby}です`)], splitAt(1)),
    ).toEqual(buildCues([buildStyledRow(0, 500, ruby), [500, 1000, "です"]]));
  });
});

describe("merge", () => {
  test("spans both cues and keeps their italics", () => {
    expect(
      getSavedCues(
        [FIRST_ROW, buildStyledRow(4000, 6000, "<i>three</i>")],
        MERGE,
      ),
    ).toEqual(buildCues([buildStyledRow(1000, 6000, "one two\n<i>three</i>")]));
  });

  test("does nothing on the last cue", () => {
    expect(hasChanges(runEditorCommands([FIRST_ROW], MERGE))).toBe(false);
  });
});

describe("add", () => {
  test("fills the gap after the selected cue", () => {
    expect(getSavedCues(ROWS, addAt(1000), typeText("new"))).toEqual(
      buildCues([FIRST_ROW, [3000, 4000, "new"], SECOND_ROW]),
    );
  });

  test("starts at a playhead in a gap", () => {
    expect(getSavedCues(ROWS, addAt(200), typeText("new"))).toEqual(
      buildCues([[200, 1000, "new"], ...ROWS]),
    );
  });

  test("works after every cue was deleted", () => {
    expect(
      getSavedCues(ROWS, DELETE, DELETE, addAt(null), typeText("new")),
    ).toEqual(buildCues([[0, 2000, "new"]]));
  });
});

describe("history", () => {
  test("consecutive keystrokes in a field are one step", () => {
    expect(
      getSavedCues(ROWS, typeEnd("2"), typeText("a"), typeText("ab"), UNDO),
    ).toEqual(buildCues([[1000, 2000, "one two"], SECOND_ROW]));
  });

  test("undo selects the cue that it restores", () => {
    const select = { type: "select", index: 1 };
    const { draft } = runEditorCommands(ROWS, typeText("a"), select, UNDO);
    expect(draft.selectedIndex).toBe(0);
  });

  test("redo repeats an undone edit", () => {
    expect(getSavedCues(ROWS, DELETE, UNDO, REDO)).toEqual(
      buildCues([SECOND_ROW]),
    );
  });

  test("a new edit clears the redo steps", () => {
    expect(
      runEditorCommands(ROWS, DELETE, UNDO, typeText("a")).redoSteps,
    ).toEqual([]);
  });

  test("undoing any sequence of commands leaves no changes", () => {
    fc.assert(
      fc.property(commandsArbitrary, (commands) => {
        const undos = commands.map(() => UNDO);
        expect(hasChanges(runEditorCommands(ROWS, ...commands, ...undos))).toBe(
          false,
        );
      }),
    );
  });
});

test("an edited sign stays a sign", () => {
  expect(
    getSavedCues([[0, 1000, "EXIT", { isSign: true }]], typeText("OUT")),
  ).toEqual(buildCues([[0, 1000, "OUT", { isSign: true }]]));
});

test("any draft without errors is saved in time order without overlaps", () => {
  fc.assert(
    fc.property(commandsArbitrary, (commands) => {
      const { draft } = runEditorCommands(ROWS, ...commands);
      fc.pre(listErrorIndexes(draft.issues).length === 0);
      const timesMs = getRevisionCues(draft.cues).flatMap((cue) => [
        cue.startMs,
        cue.endMs,
      ]);
      expect(timesMs).toEqual(
        timesMs.toSorted((first, second) => first - second),
      );
    }),
    { numRuns: 1000 },
  );
});
