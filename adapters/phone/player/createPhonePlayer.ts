import type { Player } from "@/src/services/player";

export const createPhonePlayer = (): Player => ({}) as Player;
