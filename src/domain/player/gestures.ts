import clamp from "lodash/clamp";

import type { AppSettings } from "@/src/data/settings";
import { SIZE_RANGE_PCT } from "@/src/data/subtitleStyle";

export const ZOOM_RANGE = { minimum: 1, maximum: 4, step: 0.1 };

const SEEK_MS_PER_PIXEL = 100;
/** A vertical swipe of this length changes brightness or volume by 100%. */
const FULL_LEVEL_SWIPE_PX = 200;

export type Point = { x: number; y: number };

export type GestureKind =
  "seek" | "brightness" | "volume" | "zoom" | "moveSubtitle" | "resizeSubtitle";

/** The movement since the gesture's first touch. */
export type GestureMotion = { deltaX: number; deltaY: number; scale: number };

type GestureOrigin = { isOnSubtitle: boolean; isOnLeftHalf: boolean };
type EnabledGestures = AppSettings["gestures"];

/** Returns null when the gesture is turned off in Settings. */
export const classifySwipe = (
  { isOnSubtitle, isOnLeftHalf }: GestureOrigin,
  { deltaX, deltaY }: GestureMotion,
  enabled: EnabledGestures,
): GestureKind | null => {
  if (Math.abs(deltaX) > Math.abs(deltaY)) return enabled.seek ? "seek" : null;
  if (isOnSubtitle && enabled.subtitle) return "moveSubtitle";
  const kind = isOnLeftHalf ? "brightness" : "volume";
  return enabled[kind] ? kind : null;
};

/** Returns null when the gesture is turned off in Settings. */
export const classifyPinch = (
  isOnSubtitle: boolean,
  enabled: EnabledGestures,
): GestureKind | null => {
  if (isOnSubtitle && enabled.subtitle) return "resizeSubtitle";
  return enabled.zoom ? "zoom" : null;
};

export const getSwipedPositionMs = (
  startMs: number,
  deltaX: number,
  durationMs: number,
): number => clamp(startMs + deltaX * SEEK_MS_PER_PIXEL, 0, durationMs);

export const getSwipedLevel = (
  startLevel: number,
  deltaY: number,
  maximum: number,
): number => clamp(startLevel - deltaY / FULL_LEVEL_SWIPE_PX, 0, maximum);

export const getDraggedVerticalPos = (
  startPos: number,
  deltaY: number,
  freeHeight: number,
): number => clamp(startPos + deltaY / Math.max(1, freeHeight), 0, 1);

export const getPinchedZoom = (startZoom: number, scale: number): number =>
  clamp(startZoom * scale, ZOOM_RANGE.minimum, ZOOM_RANGE.maximum);

export const getPinchedSizePct = (
  startSizePct: number,
  scale: number,
): number =>
  clamp(
    Math.round(startSizePct * scale),
    SIZE_RANGE_PCT.minimum,
    SIZE_RANGE_PCT.maximum,
  );

/** Returns 0 for a point inside `rectangle`. */
export const getDistanceToRectangle = (
  { x, y }: Point,
  rectangle: { left: number; right: number; top: number; bottom: number },
): number =>
  Math.hypot(
    x - clamp(x, rectangle.left, rectangle.right),
    y - clamp(y, rectangle.top, rectangle.bottom),
  );
