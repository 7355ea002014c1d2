import cors from "cors";
import express, { type Express } from "express";

import { createPairingRouter } from "./cast/createPairingRouter";
import { createTvRouter } from "./cast/createTvRouter";
import { createEntitlementRouter } from "./entitlement/createEntitlementRouter";
import { limitByAddress, limitDownloadedBytes } from "./http/addressLimits";
import { createHealthRouter } from "./http/createHealthRouter";
import { createWebAppRouter } from "./http/createWebAppRouter";
import { handleErrors, rejectUnknownRoute } from "./http/errorHandlers";
import { setSecurityHeaders } from "./http/securityHeaders";
import { createPracticeRouter } from "./lessons/createPracticeRouter";
import { createUnredactedLogger, logRequests } from "./logging";
import { createModelsRouter } from "./models/createModelsRouter";
import { openModelRepository } from "./models/modelRepository";
import type { ServerContext } from "./serverContext";
import { createTranslationRouter } from "./translation/createTranslationRouter";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export const createApp = (context: ServerContext): Express => {
  const { config, logger, rateLimiters } = context;
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);

  app.use(logRequests(logger));
  app.use(setSecurityHeaders());
  app.use(
    cors({
      // The API uses no cookies, so allowing every origin exposes nothing.
      origin: config.CORS_ORIGINS ?? "*",
      exposedHeaders: "Accept-Ranges,Content-Range,ETag,Retry-After",
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(
    ["/practice", "/models"],
    limitByAddress(rateLimiters.contentRequests),
    limitDownloadedBytes(rateLimiters.downloadedBytes),
  );

  // Each router declares its full paths, which the request log records.
  app.use(createPracticeRouter(context));
  app.use(createTranslationRouter(context));
  app.use(createEntitlementRouter(context));
  app.use(
    createModelsRouter(
      openModelRepository(config),
      createUnredactedLogger(logger),
    ),
  );
  app.use(createPairingRouter(context));
  app.use(createTvRouter(config));
  app.use(createHealthRouter(context));
  // The web app handles every remaining page request, so it is the last router.
  if (config.WEB_DIRECTORY) app.use(createWebAppRouter(config.WEB_DIRECTORY));

  app.use(rejectUnknownRoute);
  app.use(handleErrors(logger));
  return app;
};
