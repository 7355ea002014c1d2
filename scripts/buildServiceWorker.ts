import { existsSync } from "node:fs";
import path from "node:path";
import { generateSW } from "workbox-build";

import { LINKING } from "@/app/linking";

type RouteConfig =
  string | { path?: string; screens?: Record<string, RouteConfig> };

const MAX_PRECACHED_FILE_BYTES = 20_000_000;

const listRoutePaths = (config: RouteConfig): string[] => {
  if (typeof config === "string") return [config];
  if (config.path !== undefined) return [config.path];
  return Object.values(config.screens ?? {}).flatMap(listRoutePaths);
};

/** Matches the app's own addresses. The backend's pages and API share the origin and are never cached. */
const createAppRoutePattern = (): RegExp => {
  const firstSegments = listRoutePaths(LINKING.config as RouteConfig).map(
    (routePath) => routePath.split("/")[0],
  );
  return new RegExp(`^/(${[...new Set(firstSegments)].join("|")})($|[/?])`);
};

/** Writes the service worker that makes the files in `siteDirectory` available offline. */
const buildServiceWorker = async (siteDirectory: string): Promise<void> => {
  // Under `npm run dev`, Metro serves the app and the directory holds only the workers.
  const hasApp = existsSync(path.join(siteDirectory, "index.html"));
  const { warnings } = await generateSW({
    swDest: path.join(siteDirectory, "service-worker.js"),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
    globDirectory: siteDirectory,
    globPatterns: ["**/*"],
    globIgnores: [
      "**/*.{wasm,map}",
      "metadata.json",
      "tv/**",
      "workers/fonts/**",
      "workers/renderStudySheet-*.js",
    ],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: hasApp ? "/index.html" : null,
    navigateFallbackAllowlist: [createAppRoutePattern()],
    clientsClaim: true,
    // A release waits for the old one's tabs to close, so that an app never meets newer workers.
    skipWaiting: !hasApp,
    // The large engines, the PDF renderer and its fonts are cached when they are first used.
    runtimeCaching: [
      {
        urlPattern: /\/workers\/(.+\.wasm$|fonts\/|renderStudySheet-)/,
        handler: "NetworkFirst",
        options: { cacheName: "engines", networkTimeoutSeconds: 5 },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
};

void buildServiceWorker(process.argv[2]);
