import fc from "fast-check";
import { createEmptyCard, fsrs, Rating } from "ts-fsrs";

import { savedLineSchema } from "@/src/data/savedLine";
import { SAVED_AT_MS } from "@/test/support/savedLines";

import {
  applyGrade,
  createReviewSchedule,
  getGradeIntervalMs,
  REVIEW_GRADES,
} from "./reviewSchedule";

const DAY_MS = 86_400_000;

test("a stored schedule gives the due times of a complete ts-fsrs card", () => {
  const reviewArbitrary = fc.tuple(
    fc.constantFrom(...REVIEW_GRADES),
    fc.integer({ min: 0, max: 20 * DAY_MS }),
  );
  fc.assert(
    fc.property(fc.array(reviewArbitrary, { minLength: 1 }), (reviews) => {
      let nowMs = SAVED_AT_MS;
      let card = createEmptyCard(nowMs);
      let schedule = createReviewSchedule(nowMs);
      for (const [grade, delayMs] of reviews) {
        nowMs += delayMs;
        card = fsrs().next(card, nowMs, Rating[grade]).card;
        schedule = savedLineSchema.shape.schedule.parse(
          applyGrade(schedule, grade, nowMs),
        );
        expect(schedule.dueAt).toBe(card.due.toISOString());
      }
    }),
  );
});

test("Again repeats a new line after one minute", () => {
  expect(
    getGradeIntervalMs(createReviewSchedule(SAVED_AT_MS), "Again", SAVED_AT_MS),
  ).toBe(60_000);
});

test("a clock set before the last review counts as no elapsed time", () => {
  const schedule = applyGrade(
    createReviewSchedule(SAVED_AT_MS),
    "Easy",
    SAVED_AT_MS,
  );
  expect(applyGrade(schedule, "Good", SAVED_AT_MS - 5 * DAY_MS)).toEqual(
    applyGrade(schedule, "Good", SAVED_AT_MS),
  );
});
