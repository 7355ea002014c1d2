import { isHlsPlaylist, replacePlaylistUrls } from "./hlsPlaylist";

const markUrls = (playlist) =>
  replacePlaylistUrls(
    playlist,
    "https://media.example/show/index.m3u8",
    (url) => `<${url}>`,
  );

test.each([
  ["#EXTM3U\n#EXT-X-VERSION:7", true],
  ["ID3", false],
])("isHlsPlaylist(%j) is %s", (text, expected) => {
  expect(isHlsPlaylist(Buffer.from(text))).toBe(expected);
});

test("a segment is resolved against the playlist's URL", () => {
  expect(markUrls("#EXTINF:2,Title\r\n../a.ts?token=1\r\n\r\n")).toBe(
    "#EXTINF:2,Title\r\n<https://media.example/a.ts?token=1>\r\n\r\n",
  );
});

test("the URI attribute of a tag is replaced", () => {
  expect(
    markUrls('#EXT-X-KEY:METHOD=AES-128,URI="https://keys.example/1",IV=0x1'),
  ).toBe('#EXT-X-KEY:METHOD=AES-128,URI="<https://keys.example/1>",IV=0x1');
});
