import {
  type PracticeTrack,
  type PracticeVideo,
  translateRequestSchema,
  type VerifyResponse,
} from "@/src/data/apiContract";
import { TRANSLATION_LANGUAGE_TAGS } from "@/src/data/translationLanguages";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import { throwIfCancelled } from "@/src/domain/cancellation";
import type { Api } from "@/src/services/api";

import { decodeDevReceipt } from "./devReceipt";

type FakeLesson = Pick<PracticeVideo, "id" | "title" | "level" | "topic"> & {
  /** The first language is the spoken one. */
  linesByLanguage: Record<string, string[]>;
};

const LINE_DURATION_MS = 2000;

const LESSONS: FakeLesson[] = [
  {
    id: "pv_12",
    title: "Ordering coffee",
    level: "A2",
    topic: "Food",
    linesByLanguage: {
      es: ["Un café, por favor.", "¿Con leche?"],
      en: ["A coffee, please.", "With milk?"],
      fr: ["Un café, s'il vous plaît.", "Avec du lait ?"],
    },
  },
  {
    id: "pv_13",
    title: "A missed train",
    level: "B1",
    topic: "Travel",
    linesByLanguage: {
      en: ["Has the train left?", "Two minutes ago."],
      es: ["¿Ha salido el tren?", "Hace dos minutos."],
    },
  },
];

const createVideo = ({
  linesByLanguage,
  ...lesson
}: FakeLesson): PracticeVideo => {
  const [sourceLang, ...translationLangs] = Object.keys(linesByLanguage);
  return {
    ...lesson,
    videoRef: `https://lessons.invalid/${lesson.id}.mp4`,
    sourceLang,
    translationLangs,
    thumbnailRef: null,
    durationMs: linesByLanguage[sourceLang].length * LINE_DURATION_MS,
    licence: "CC0 1.0",
    credit: "Cuewren",
  };
};

const createTracks = ({ linesByLanguage }: FakeLesson): PracticeTrack[] =>
  Object.entries(linesByLanguage).map(([language, lines], trackIndex) => ({
    language,
    isOriginal: trackIndex === 0,
    cues: lines.map((text, index) => ({
      startMs: index * LINE_DURATION_MS,
      endMs: (index + 1) * LINE_DURATION_MS,
      text,
    })),
  }));

const verifyDevReceipt = (receipt: string): VerifyResponse => {
  const purchase = decodeDevReceipt(receipt);
  if (!purchase) throw new ApiRefusalError(422, "That receipt isn't valid.");
  const { expiresAt } = purchase;
  return { premium: Date.parse(expiresAt) > Date.now(), expiresAt };
};

/**
 * An in-memory backend with a fixed catalogue that translates `text` as `[target] text`. Every
 * receipt yields `entitlement` when it is given; otherwise the dev store's receipts are verified.
 */
export const createFakeApi = (entitlement?: VerifyResponse): Api => {
  let isPremium = entitlement?.premium ?? false;

  return {
    async listPracticeVideos({ level, topic }, signal) {
      throwIfCancelled(signal);
      return LESSONS.filter(
        (lesson) =>
          (!level || lesson.level === level) &&
          (!topic || lesson.topic === topic),
      ).map(createVideo);
    },

    async listPracticeTracks(videoId, signal) {
      throwIfCancelled(signal);
      const lesson = LESSONS.find(({ id }) => id === videoId);
      if (!lesson) throw new ApiRefusalError(404, "That lesson wasn't found.");
      return createTracks(lesson);
    },

    async translateTexts(request, signal) {
      throwIfCancelled(signal);
      if (!isPremium)
        throw new ApiRefusalError(403, "Translation needs Premium.");
      const { texts, target } = request;
      if (
        !translateRequestSchema.safeParse(request).success ||
        !TRANSLATION_LANGUAGE_TAGS.includes(target)
      ) {
        throw new ApiRefusalError(400, "That text can't be translated.");
      }
      return { results: texts.map((text) => `[${target}] ${text}`) };
    },

    async verifyReceipt({ receipt }) {
      const response = entitlement ?? verifyDevReceipt(receipt);
      isPremium = response.premium;
      return response;
    },
  };
};
