import { pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { buildFile, importFiles, openItem } from "./support/library";
import { getMediaPositionMs, openFilm } from "./support/player";
import { getPointIn, performSwipe } from "./support/touch";
import { version } from "../../package.json";

test.use({ entry: "release" });

test.beforeEach(({ page }) => page.goto("/settings"));

/** A control shows its new state only after the change is stored. */
const toggleControl = async (page, role, name) => {
  const control = page.getByRole(role, { name, exact: true });
  const wasChecked = await control.isChecked();
  await control.click();
  await expect(control).toBeChecked({ checked: !wasChecked });
};

test("the dark theme applies and survives a reload", async ({ page }) => {
  await toggleControl(page, "radio", "Dark");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    "rgb(244, 244, 246)",
  );
});

test("the default speed applies to playback", async ({ page }) => {
  await pressButton(page, "Decrease default speed");
  await pressButton(page, "Back");
  await importFiles(page, [buildFile("film.mp4")]);
  await openItem(page, "film");
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 0.95);
});

test("the default subtitle style applies to the overlay", async ({ page }) => {
  await pressButton(page, "Default subtitle style");
  await toggleControl(page, "radio", "Monospace");
  await openFilm(page, { trackA: [[0, 9000, "Hallo"]] });
  await expect(page.getByTestId("subtitle-a").getByText("Hallo")).toHaveCSS(
    "font-family",
    /monospace/,
  );
});

test("a disabled gesture does nothing while another still works", async ({
  page,
}) => {
  await toggleControl(page, "switch", "Swipe to seek");
  await openFilm(page);
  const start = await getPointIn(page.getByTestId("picture"), 0.2, 0.4);
  await performSwipe(page, start, { x: 200 });
  await performSwipe(page, start, { y: 80 });
  await expect(page.getByTestId("brightness-overlay")).not.toHaveCSS(
    "opacity",
    "0",
  );
  expect(await getMediaPositionMs(page)).toBe(0);
});

test("without background playback, hiding the app pauses", async ({ page }) => {
  await toggleControl(page, "switch", "Background playback");
  await openFilm(page);
  await pressButton(page, "Play");
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
  await page.evaluate(() => {
    Object.defineProperties(document, {
      visibilityState: { value: "hidden" },
      hidden: { value: true },
    });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
});

test("the translation language can be chosen", async ({ page }) => {
  await pressButton(page, "Translation language");
  await page.getByRole("searchbox").fill("deutsch");
  await page.getByRole("radio", { name: "German" }).click();
  await expect(
    page.getByRole("button", { name: "Translation language" }),
  ).toContainText("German");
});

test("the version is shown", async ({ page }) => {
  await expect(page.getByText(`Cuewren version ${version}`)).toBeVisible();
});

test("Storage counts imported media", async ({ page }) => {
  await pressButton(page, "Back");
  await importFiles(page, [buildFile("film.mp4")]);
  await pressButton(page, "Settings");
  await pressButton(page, "Storage");
  await expect(page.getByText(/^3\d\d kB used$/)).toBeVisible();
});

test("Privacy says what the server receives", async ({ page }) => {
  await pressButton(page, "Privacy");
  await expect(
    page.getByRole("heading", { name: "What our server receives" }),
  ).toBeVisible();
});

test("licence texts are requested when Licences is opened", async ({
  page,
}) => {
  const licencesRequest = page.waitForRequest(/licences-.*\.js/);
  await pressButton(page, "Licences");
  await licencesRequest;
  await page.getByRole("searchbox").fill("whisper.cpp");
  await pressButton(page, "whisper.cpp");
  await expect(page.getByRole("dialog")).toContainText(
    "Permission is hereby granted",
  );
});
