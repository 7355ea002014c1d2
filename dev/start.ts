import concurrently from "concurrently";

import { EXPO_PORT } from "./ports";

const PARENT_CHECK_INTERVAL_MS = 500;

// Without a terminal, Expo must not prompt for an account or download its debugger.
const headlessEnvironment = process.stdout.isTTY
  ? {}
  : { EXPO_UNSTABLE_HEADLESS: "1" };

const { result } = concurrently(
  [
    { name: "backend", command: "tsx dev/server/index.ts" },
    {
      name: "app",
      command: `tsx scripts/buildAssets.ts dev && tsx scripts/buildServiceWorker.ts dev/public && expo start dev --port ${EXPO_PORT}`,
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...headlessEnvironment,
      },
    },
  ],
  { raw: true },
);

result.catch(() => {
  process.exitCode = 1;
});

// npm forwards SIGTERM only to its shell, and dash exits without passing it on. This process then has
// a new parent. concurrently handles the signal by ending each command's process tree.
const initialParentId = process.ppid;
setInterval(() => {
  if (process.ppid !== initialParentId) process.kill(process.pid, "SIGTERM");
}, PARENT_CHECK_INTERVAL_MS).unref();
