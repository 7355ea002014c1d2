import type { RequestHandler } from "express";
import helmet from "helmet";
import type { IncomingMessage } from "node:http";

/** Learners stream from any host, over plain http too, and local files are blob URLs. */
const MEDIA_SOURCES = ["'self'", "blob:", "data:", "http:", "https:"];

/**
 * A worker takes its policy from the response of its own script. The speech engine's Emscripten
 * bindings call `new Function`, so workers may evaluate strings. Pages may only compile WebAssembly.
 */
const getEvalSource = ({ url = "" }: IncomingMessage): string =>
  /^[^?]*\.m?js(\?|$)/.test(url) ? "'unsafe-eval'" : "'wasm-unsafe-eval'";

export const setSecurityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      // The default directives would upgrade http streams to https.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        scriptSrc: ["'self'", "blob:", getEvalSource],
        // react-native-web inserts its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "blob:", "data:"],
        imgSrc: MEDIA_SOURCES,
        mediaSrc: MEDIA_SOURCES,
        connectSrc: [...MEDIA_SOURCES, "ws:", "wss:"],
      },
    },
    // WebAssembly threads need cross-origin isolation. "credentialless" provides it without
    // requiring a Cross-Origin-Resource-Policy header from a stream's host.
    crossOriginOpenerPolicy: { policy: "same-origin" },
    crossOriginEmbedderPolicy: { policy: "credentialless" },
    // The web app may be hosted on another origin than the lesson files.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
