import { moveClipEdge } from "./clipSelection";

test.each([
  ["start", 1, { start: 1, end: 4 }],
  ["start", 6, { start: 6, end: 6 }],
  ["end", 6, { start: 2, end: 6 }],
  ["end", 1, { start: 1, end: 1 }],
])("moving the %s of 2 to 4 to %d selects %j", (edge, index, expected) => {
  expect(moveClipEdge({ start: 2, end: 4 }, edge, index)).toEqual(expected);
});
