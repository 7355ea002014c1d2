import type { Player } from "@/src/services/player";

export const createBrowserPlayer = (): Player => ({}) as Player;
