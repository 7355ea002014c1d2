import fc from "fast-check";

import {
  createStreamTitle,
  formatStreamUrl,
  parseStreamAddress,
} from "./streamAddress";

test.each([
  ["  https://media.example/a.mp4\n", "https://media.example/a.mp4"],
  ["HTTP://Media.Example:80/My Film.mp4", "http://media.example/My%20Film.mp4"],
  [
    "https://media.example/a.m3u8?token=A%2Fb#top",
    "https://media.example/a.m3u8?token=A%2Fb",
  ],
  ["http://[::1]:8000/a", "http://[::1]:8000/a"],
])("accepts %j", (address, expected) => {
  expect(parseStreamAddress(address)).toBe(expected);
});

test.each([
  "",
  "media.example/a.mp4",
  "ftp://media.example/a.mp4",
  "file:///a.mp4",
  "javascript:alert(1)",
  "app://media/a.mp4",
  "https://",
  "http:film",
  "https:///film",
  "https://two words/a",
  "https://media.example:99999/a",
  "https://media.example/a\nhttps://media.example/b",
])("rejects %j", (address) => {
  expect(parseStreamAddress(address)).toBeNull();
});

test("rejects an address over 8,192 characters", () => {
  expect(
    parseStreamAddress(`https://media.example/${"a".repeat(8192)}`),
  ).toBeNull();
});

test.each([
  ["https://media.example/El%20Ni%C3%B1o.mp4?token=1", "El Niño"],
  ["https://media.example/news/master.m3u8", "news"],
  ["https://media.example/", "media.example"],
  ["https://media.example/100%.mp4", "100%"],
])("titles %s as %s", (url, expected) => {
  expect(createStreamTitle(url)).toBe(expected);
});

test("every accepted address has a title", () => {
  fc.assert(
    fc.property(fc.string(), (pathText) => {
      expect(
        createStreamTitle(
          parseStreamAddress(`https://media.example/${pathText}`),
        ),
      ).not.toBe("");
    }),
  );
});

test("the displayed address omits credentials and the query", () => {
  expect(
    formatStreamUrl("https://user:secret@media.example/a.mp4?token=1"),
  ).toBe("media.example/a.mp4");
});
