const { subscribe } = require("node:diagnostics_channel");

// Speech recognition uses threads only on a cross-origin isolated page. Expo answers requests for
// the page before Metro's `enhanceMiddleware` sees them, so the headers are set for the whole server.
subscribe("http.server.request.start", ({ response }) => {
  response.setHeader("Cross-Origin-Opener-Policy", "same-origin");
  response.setHeader("Cross-Origin-Embedder-Policy", "credentialless");
});

module.exports = require("./createNestedProjectConfig").createMetroConfig(
  __dirname,
);
