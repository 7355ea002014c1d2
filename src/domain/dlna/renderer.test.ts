import { chooseMediaFormat } from "./renderer";

test.each([
  ["content://documents/42", "mp4", true, "video/mp4"],
  ["content://documents/42", "mp4", false, "audio/mp4"],
  ["content://documents/42", "mp3", false, "audio/mpeg"],
  ["app://media/1.mkv", "matroska", true, "video/x-matroska"],
  ["app://media/1.avi", "other", true, "video/x-msvideo"],
  [
    "https://stream.invalid/live.m3u8?token=a.b",
    "other",
    true,
    "application/vnd.apple.mpegurl",
  ],
  ["https://stream.invalid/watch.html", "other", true, "video/mp4"],
])(
  "chooses the MIME type of %s in container %s",
  (uri, container, hasVideo, expectedType) => {
    expect(
      chooseMediaFormat({ mimeTypes: [] }, { uri, container, hasVideo })
        .mimeType,
    ).toBe(expectedType);
  },
);

test("uses Samsung's name for Matroska when the TV lists it", () => {
  const format = chooseMediaFormat(
    { mimeTypes: ["video/x-mkv"] },
    { uri: "app://media/1.mkv", container: "matroska", hasVideo: true },
  );
  expect(format.mimeType).toBe("video/x-mkv");
});
