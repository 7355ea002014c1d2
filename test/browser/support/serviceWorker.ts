import { expect, type Page } from "@playwright/test";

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

/** Runs the update check that browsers make after a navigation, and returns the waiting worker. */
export const installServiceWorkerUpdate = async (page: Page) => {
  const checkForUpdate = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      return registration.waiting?.state;
    });
  await expect.poll(checkForUpdate).toBe("installed");
  return page.context().serviceWorkers().at(-1);
};
