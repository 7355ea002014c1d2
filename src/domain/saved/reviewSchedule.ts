import { type Card, createEmptyCard, fsrs, Rating, State } from "ts-fsrs";

import type { ReviewSchedule } from "@/src/data/savedLine";

export const REVIEW_GRADES = ["Again", "Hard", "Good", "Easy"] as const;

export type ReviewGrade = (typeof REVIEW_GRADES)[number];

const convertCardToSchedule = (card: Card): ReviewSchedule => ({
  state: State[card.state] as ReviewSchedule["state"],
  dueAt: card.due.toISOString(),
  lastReviewedAt: card.last_review?.toISOString() ?? null,
  stability: card.stability,
  difficulty: card.difficulty,
  learningStepIndex: card.learning_steps,
  reviewCount: card.reps,
  lapseCount: card.lapses,
});

const convertScheduleToCard = (schedule: ReviewSchedule): Card => ({
  ...createEmptyCard(schedule.dueAt),
  state: State[schedule.state],
  last_review: schedule.lastReviewedAt
    ? new Date(schedule.lastReviewedAt)
    : undefined,
  stability: schedule.stability,
  difficulty: schedule.difficulty,
  learning_steps: schedule.learningStepIndex,
  reps: schedule.reviewCount,
  lapses: schedule.lapseCount,
});

/** A new line is due at once. */
export const createReviewSchedule = (nowMs: number): ReviewSchedule =>
  convertCardToSchedule(createEmptyCard(nowMs));

/** ts-fsrs rejects a review before the previous one, which a clock change can cause. */
const getReviewTimeMs = (
  { lastReviewedAt }: ReviewSchedule,
  nowMs: number,
): number =>
  lastReviewedAt ? Math.max(nowMs, Date.parse(lastReviewedAt)) : nowMs;

export const applyGrade = (
  schedule: ReviewSchedule,
  grade: ReviewGrade,
  nowMs: number,
): ReviewSchedule => {
  // Fuzz is seeded by the review time, so it would make an interval differ from its preview.
  const { card } = fsrs({ enable_fuzz: false }).next(
    convertScheduleToCard(schedule),
    getReviewTimeMs(schedule, nowMs),
    Rating[grade],
  );
  return convertCardToSchedule(card);
};

export const getGradeIntervalMs = (
  schedule: ReviewSchedule,
  grade: ReviewGrade,
  nowMs: number,
): number =>
  Date.parse(applyGrade(schedule, grade, nowMs).dueAt) -
  getReviewTimeMs(schedule, nowMs);
