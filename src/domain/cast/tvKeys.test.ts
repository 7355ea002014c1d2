import { getTvAction } from "./tvKeys";

test("steps by line when line steps are available", () => {
  expect(getTvAction({ key: "ArrowLeft", keyCode: 37 }, "available")).toEqual({
    type: "step",
    step: "previous",
  });
});

test.each(["locked", "noLines"] as const)(
  "seeks when line steps are %s",
  (lineSteps) => {
    expect(getTvAction({ key: "ArrowLeft", keyCode: 37 }, lineSteps)).toEqual({
      type: "seekBy",
      deltaMs: -10_000,
    });
  },
);

test.each([
  [10009, "requestStop"],
  [461, "requestStop"],
  [415, "play"],
  [10252, "togglePlayback"],
])("maps the vendor key code %i to %s", (keyCode, type) => {
  expect(getTvAction({ key: "Unidentified", keyCode }, "locked")).toEqual({
    type,
  });
});

test("leaves the volume keys to the TV", () => {
  expect(
    getTvAction({ key: "AudioVolumeUp", keyCode: 447 }, "available"),
  ).toBeUndefined();
});
