import { LEVEL_COLORS } from "@/src/theme/colors";
import { createHash } from "node:crypto";

import type { LessonScript, Speaker } from "./lessonScripts";

/** `speaker` is null between lines. */
export type Pose = { speaker: Speaker | null; isMouthOpen: boolean };

/** Fill classes for scenes, in addition to the level's `strong`, `pastel`, `deep` and `tint`. */
const SCENE_COLORS = {
  white: "#FFFFFF",
  grey: "#A9AFBC",
  sky: "#BFE3F5",
  water: "#58A9DB",
  green: "#5FA974",
  yellow: "#F7CB57",
  orange: "#F29A4A",
  red: "#DE5B4E",
  wood: "#A9714B",
  ink: "#2A1D1A",
};
const SKIN_COLORS = ["#F6CDB0", "#E8B48C", "#CE9468", "#B07650"];
const HAIR_COLORS = ["#2A1D1A", "#5A3622", "#8F3F1E", "#4A4A55"];

/** Shapes behind the head, and the fringe in front of it. */
const HAIRSTYLES = {
  left: [
    {
      back: "M-24 72a24 26 0 0 1 48 0v18q0 7-8 7h-32q-8 0-8-7z",
      fringe: "M-21 72a21 23 0 0 1 42 0q-16-2-25-12q-5 9-17 12z",
    },
    {
      back: "M-22 72a22 24 0 0 1 44 0zM-25 50a10 10 0 1 1 0 1z",
      fringe: "M-21 73a21 24 0 0 1 42 0q-14-3-19-13q-7 10-23 13z",
    },
    {
      back: "M-23 70a23 24 0 0 1 46 0q8 26 2 40h-50q-6-14 2-40z",
      fringe: "M-21 70a21 21 0 0 1 42 0l-5-6h-32z",
    },
  ],
  right: [
    {
      back: "M-22 74a22 26 0 0 1 44 0z",
      fringe: "M-21 72q-3-24 19-24q14-5 24 1q1 13-32 13z",
    },
    {
      back: "M-20 74a9 9 0 0 1-3-16a10 10 0 0 1 13-10a12 12 0 0 1 20 0a10 10 0 0 1 13 10a9 9 0 0 1-3 16z",
      fringe: "M-20 68a20 19 0 0 1 40 0q-20-13-40 0z",
    },
  ],
};

/** Characters are drawn facing right, so the right one is mirrored. */
const TRANSFORMS = {
  left: "translate(62)",
  right: "translate(258) scale(-1 1)",
};
const SHIRT_CLASSES = { left: "strong", right: "orange" };

const OPEN_MOUTH = `<path class="ink" d="M-2 83h10a5 6 0 0 1-10 0z"/>`;
const CLOSED_MOUTH = `<path class="ink" d="M-3 83q6 3 12 0q-6 7-12 0z"/>`;
const SPEECH_BUBBLE = `
  <path class="deep" stroke="#FFFFFF" stroke-width="1.5" stroke-linejoin="round"
    d="M6 17h20a10 10 0 0 1 0 20h-6l-8 6v-6h-6a10 10 0 0 1 0-20z"/>
  <path stroke="#FFFFFF" stroke-width="2.4" stroke-linecap="round"
    d="M6 26v2M11 23v8M16 25v4M21 22v10M26 25v4"/>`;

const drawCharacter = (
  lessonId: string,
  character: Speaker,
  pose: Pose,
): string => {
  // A hash varies the appearance between lessons and keeps it stable between builds.
  const [skinSeed, hairSeed, styleSeed] = createHash("sha256")
    .update(`${lessonId}/${character}`)
    .digest();
  const skinColor = SKIN_COLORS[skinSeed % SKIN_COLORS.length];
  const hairColor = HAIR_COLORS[hairSeed % HAIR_COLORS.length];
  const hairstyle =
    HAIRSTYLES[character][styleSeed % HAIRSTYLES[character].length];
  const isSpeaking = pose.speaker === character;

  return `<g transform="${TRANSFORMS[character]}">
    <path fill="${hairColor}" d="${hairstyle.back}"/>
    <path class="${SHIRT_CLASSES[character]}" d="M-31 133v-8q0-24 24-24h14q24 0 24 24v8z"/>
    <path class="white" d="M-10 101a10 11 0 0 0 20 0z"/>
    <rect fill="${skinColor}" x="-7" y="86" width="14" height="22" rx="7"/>
    <ellipse fill="${skinColor}" cy="74" rx="20" ry="22"/>
    <path fill="${hairColor}" d="${hairstyle.fringe}"/>
    <circle class="ink" cx="-4" cy="75" r="2"/>
    <circle class="ink" cx="10" cy="75" r="2"/>
    <circle class="red" opacity="0.3" cx="-10" cy="82" r="3.5"/>
    <circle class="red" opacity="0.3" cx="14" cy="82" r="3"/>
    ${isSpeaking && pose.isMouthOpen ? OPEN_MOUTH : CLOSED_MOUTH}
    ${isSpeaking ? SPEECH_BUBBLE : ""}
  </g>`;
};

/** Returns an SVG document. Its lower quarter is one dark colour, as a background for subtitles. */
export const drawFrame = (
  { id, level, sceneSvg }: LessonScript,
  pose: Pose,
): string => {
  const levelColors = LEVEL_COLORS[level];
  const fillRules = Object.entries({ ...SCENE_COLORS, ...levelColors }).map(
    ([name, color]) => `.${name} { fill: ${color} }`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 0 320 180">
    <style>
      ${fillRules.join("\n")}
      .tint { fill: ${levelColors.strong}; opacity: 0.22 }
    </style>
    <rect class="pastel" width="320" height="180"/>
    ${sceneSvg}
    ${drawCharacter(id, "left", pose)}
    ${drawCharacter(id, "right", pose)}
    <rect class="deep" y="132" width="320" height="48"/>
  </svg>`;
};
