import { createReviewSchedule } from "@/src/domain/saved/reviewSchedule";

export const SAVED_AT_MS = Date.UTC(2026, 0, 1, 12);

export const buildWord = (overrides = {}) => ({
  surfaceForm: "hablamos",
  headword: "hablar",
  reading: "",
  meanings: ["to speak", "to talk"],
  ...overrides,
});

export const buildSavedLine = (overrides = {}) => ({
  id: "line-1",
  text: "Mañana hablamos.",
  language: "es",
  translation: "We talk tomorrow.",
  words: [],
  mediaTitle: "Film",
  startMs: 1000,
  endMs: 3000,
  audioUri: null,
  frameUri: null,
  createdAt: new Date(SAVED_AT_MS).toISOString(),
  updatedAt: new Date(SAVED_AT_MS).toISOString(),
  schedule: createReviewSchedule(SAVED_AT_MS),
  ...overrides,
});

/** Stores a line with both files. Each file holds its own URI as text. */
export const seedSavedLine = async (
  { database, services },
  { id = "line-1", ...overrides } = {},
) => {
  const line = buildSavedLine({
    id,
    audioUri: `app://saved-lines/${id}.m4a`,
    frameUri: `app://saved-lines/${id}.jpg`,
    ...overrides,
  });
  for (const uri of [line.audioUri, line.frameUri])
    if (uri) await services.files.writeFile(uri, Buffer.from(uri));
  await database.runTransaction((transaction) =>
    transaction.putRecord("savedLines", id, line),
  );
  return line;
};
