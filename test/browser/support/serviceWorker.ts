import type { Page } from "@playwright/test";

/** The service worker takes control once it has cached the app. */
export const waitForServiceWorker = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        if (navigator.serviceWorker.controller) resolve();
        navigator.serviceWorker.addEventListener("controllerchange", () =>
          resolve(),
        );
      }),
  );
