import type { FileChooser, Locator, Page } from "@playwright/test";

export const getButton = (scope: Page | Locator, name: string) =>
  scope.getByRole("button", { name, exact: true });

export const pressButton = (scope: Page | Locator, name: string) =>
  getButton(scope, name).click();

/** Presses the button that opens the file picker and selects `files`. */
export const pickFiles = async (
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0],
) => {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
};
