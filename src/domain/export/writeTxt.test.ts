import { buildLoadedTrack } from "@/test/support/records";

import { buildStudySheet } from "./studySheet";
import { writeTxt } from "./writeTxt";

const writeTracks = (...tracks) => writeTxt(buildStudySheet("Film", tracks));

test("writes text verbatim", () => {
  expect(writeTracks(buildLoadedTrack([[62_500, 64_000, "<i> & -->"]]))).toBe(
    "Film\n\n[1:02]\n<i> & -->\n",
  );
});

test("omits cues without text", () => {
  expect(writeTracks(buildLoadedTrack([[0, 1000, " "]]))).toBe("Film\n");
});

test("pairs two tracks after applying each offset", () => {
  expect(
    writeTracks(
      buildLoadedTrack([[1000, 3000, "Hallo"]], { offsetMs: 4000 }),
      buildLoadedTrack([[9000, 11_000, "Hello"]], { offsetMs: -4000 }),
    ),
  ).toBe("Film\n\n[0:05]\nHallo\nHello\n");
});

test("writes a translation that spans two cues once", () => {
  expect(
    writeTracks(
      buildLoadedTrack([
        [0, 1000, "Guten"],
        [1000, 2000, "Tag"],
      ]),
      buildLoadedTrack([[0, 2000, "Hello"]]),
    ),
  ).toBe("Film\n\n[0:00]\nGuten\nHello\n\n[0:01]\nTag\n");
});

test("keeps an unpaired cue of the second track in time order", () => {
  expect(
    writeTracks(
      buildLoadedTrack([[5000, 6000, "Hallo"]]),
      buildLoadedTrack([[1000, 2000, "EXIT"]]),
    ),
  ).toBe("Film\n\n[0:01]\nEXIT\n\n[0:05]\nHallo\n");
});
