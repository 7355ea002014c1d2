import { createElementTransport } from "./createElementTransport";

/** `seekTargets` lists the seconds that were assigned to the element's `currentTime`. */
const setUpTransport = () => {
  const seekTargets = [];
  const element = Object.defineProperty(new EventTarget(), "currentTime", {
    get: () => seekTargets.at(-1) ?? 0,
    set(seconds) {
      seekTargets.push(seconds);
      element.seeking = true;
    },
  });
  const finishSeek = () => {
    element.seeking = false;
    element.dispatchEvent(new Event("seeked"));
  };
  const { signal } = new AbortController();
  const transport = createElementTransport(element, () => {}, signal);
  return { transport, seekTargets, finishSeek };
};

test("of the seeks during the first seek, only the last follows it", () => {
  const { transport, seekTargets, finishSeek } = setUpTransport();
  [1000, 2000, 3000].forEach(transport.seekTo);
  expect(seekTargets).toEqual([1]);

  finishSeek();

  expect(seekTargets).toEqual([1, 3]);
});

test("the position is the target of a deferred seek", () => {
  const { transport } = setUpTransport();

  [1000, 2000].forEach(transport.seekTo);

  expect(transport.getPositionMs()).toBe(2000);
});

test("after the first seek, a seek interrupts the one before it", () => {
  const { transport, seekTargets, finishSeek } = setUpTransport();
  transport.seekTo(1000);
  finishSeek();

  [2000, 3000].forEach(transport.seekTo);

  expect(seekTargets).toEqual([1, 2, 3]);
});
