import { rejectOnAbort } from "@/src/domain/rejectOnAbort";

export const waitForDelay = (
  delayMs: number,
  signal: AbortSignal | undefined,
): Promise<void> =>
  rejectOnAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
