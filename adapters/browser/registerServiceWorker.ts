/** Makes the app available offline. `scripts/buildServiceWorker.ts` generates the script. */
export const registerServiceWorker = (): void => {
  // `serviceWorker` is undefined in some private browsing modes; the app then needs its server.
  navigator.serviceWorker?.register("/service-worker.js").catch(console.error);
};
