import { pollUntil } from "@/adapters/common/dlna/pollUntil";

const TIMEOUT_MS = 40_000;

export const waitUntil = async (checkCondition) => {
  if (!(await pollUntil(checkCondition, TIMEOUT_MS)))
    throw new Error(
      `Condition is false after ${TIMEOUT_MS} ms: ${checkCondition}`,
    );
};
