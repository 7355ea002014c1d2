import {
  runEditorCommands,
  typeEnd,
  typeStart,
} from "@/test/support/editorStates";

import { listErrorIndexes } from "./validateCues";

const ROWS = [
  [1000, 3000],
  [4000, 6000],
  [7000, 9000],
];
const OVERLAPPING_ROWS = [
  [1000, 5000],
  [4000, 6000],
  [7000, 9000],
];

const listErrors = (rows, ...commands) => {
  const { issues } = runEditorCommands(rows, ...commands).draft;
  return listErrorIndexes(issues).map((index) => [
    index,
    issues.get(index).message,
  ]);
};

test.each([
  ["End must be after start", typeEnd("0.5")],
  ["End must be after start", typeEnd("1")],
  ["Time can't be negative", typeStart("-1")],
  ["Enter a time like 1:02.5", typeStart("soon")],
  ["Overlaps line 2", typeEnd("4.001")],
])("reports %j for %j", (message, command) => {
  expect(listErrors(ROWS, command)).toEqual([[0, message]]);
});

test("accepts a cue that ends where the next starts", () => {
  expect(listErrors(ROWS, typeEnd("4"))).toEqual([]);
});

test("finds an overlap with a cue that is not adjacent in the list", () => {
  expect(listErrors(ROWS, typeEnd("8"), typeStart("6.5"))).toEqual([
    [0, "Overlaps line 3"],
  ]);
});

test("clears an overlap when the other cue makes room", () => {
  expect(
    listErrors(
      ROWS,
      typeEnd("5"),
      { type: "select", index: 1 },
      typeStart("5"),
    ),
  ).toEqual([]);
});

test("marks both cues of an overlap from the file with a warning", () => {
  expect([...runEditorCommands(OVERLAPPING_ROWS).draft.issues]).toMatchObject([
    [0, { severity: "warning" }],
    [1, { severity: "warning" }],
  ]);
});

test.each([
  typeEnd("5.5"),
  { type: "split", cursorIndex: 2, playheadMs: 4500 },
])("an overlap from the file is no error after %j", (command) => {
  expect(listErrors(OVERLAPPING_ROWS, command)).toEqual([]);
});

test("rejects a new overlap of a cue that already had another", () => {
  expect(listErrors(OVERLAPPING_ROWS, typeEnd("8"))).toEqual([
    [0, "Overlaps line 3"],
  ]);
});

test("rejects an overlap between the halves of a split", () => {
  const split = { type: "split", cursorIndex: 2, playheadMs: 2000 };
  expect(listErrors(ROWS, split, typeEnd("2.5"))).toEqual([
    [0, "Overlaps line 2"],
    [1, "Overlaps line 1"],
  ]);
});
