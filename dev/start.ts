import concurrently from "concurrently";

import { EXPO_PORT } from "./ports";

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
