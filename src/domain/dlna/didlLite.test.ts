import fc from "fast-check";

import { writeDidlLite } from "./didlLite";
import { writeSoapRequest } from "./soap";
import { findText, parseXml } from "./xml";

const ITEM = {
  title: "Film",
  hasVideo: true,
  durationMs: 61_500,
  mimeType: "video/mp4",
  mediaUrl: "http://192.0.2.1/a.mp4?b=1&c=2",
};

test("any title survives both layers of XML", () => {
  const titleArbitrary = fc.string({
    unit: fc.constantFrom(
      "<",
      ">",
      "&",
      '"',
      "'",
      "&amp;",
      "]]>",
      "</dc:title>",
      "ñ",
      "😀",
    ),
  });
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      const request = writeSoapRequest("urn:test", "Set", {
        Metadata: writeDidlLite({ ...ITEM, title }),
      });
      expect(
        findText(parseXml(findText(parseXml(request), "Metadata")), "title"),
      ).toBe(title);
    }),
  );
});

test("removes characters that XML forbids", () => {
  expect(writeDidlLite({ ...ITEM, title: "a\u0000\u001b\ud800b" })).toContain(
    "<dc:title>ab</dc:title>",
  );
});

test("escapes the media URL", () => {
  expect(writeDidlLite(ITEM)).toContain(
    ">http://192.0.2.1/a.mp4?b=1&amp;c=2</res>",
  );
});

test.each([
  [
    "LG and Kodi",
    '<res protocolInfo="http-get:*:text/srt:*">http://192.0.2.1/a.srt</res>',
  ],
  [
    "Samsung",
    '<sec:CaptionInfoEx sec:type="srt">http://192.0.2.1/a.srt</sec:CaptionInfoEx>',
  ],
])("announces subtitles for %s", (_name, expectedElement) => {
  expect(
    writeDidlLite({ ...ITEM, subtitleUrl: "http://192.0.2.1/a.srt" }),
  ).toContain(expectedElement);
});
