import { getButton, pickFiles, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  buildFile,
  buildSubtitleFile,
  chooseItemOption,
  getLibraryRows,
  importFiles,
  listStoredFiles,
  submitName,
} from "./support/library";

test.use({ entry: "release" });

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await importFiles(page, [buildFile("Canción.mp4")]);
  await importFiles(page, [buildFile("Noticias.mp4")]);
});

const moveToNewFolder = async (page, title, folderName) => {
  await chooseItemOption(page, title, "Move to folder");
  await pressButton(page, "New folder");
  await submitName(page, folderName);
};

test("search filters the rows", async ({ page }) => {
  await page.getByRole("searchbox").pressSequentially("cancion");
  await expect(getLibraryRows(page)).toHaveText([/Canción/]);
});

test("the sort order survives a reload", async ({ page }) => {
  await expect(getLibraryRows(page)).toHaveText([/Noticias/, /Canción/]);
  await pressButton(page, "Sort");
  await page.getByRole("radio", { name: "Name" }).click();
  await pressButton(page, "Sort");
  await expect(page.getByRole("radio", { name: "Name" })).toBeChecked();
  await page.reload();
  await expect(getLibraryRows(page)).toHaveText([/Canción/, /Noticias/]);
});

test("a long press opens the item's options", async ({ page }) => {
  await getButton(page, "Noticias").hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog", { name: "Noticias" })).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole("dialog")).toContainText(
    /Rename.*Move to folder.*Attach subtitle.*Delete/,
  );
});

test("an item can be renamed", async ({ page }) => {
  await chooseItemOption(page, "Noticias", "Rename");
  await submitName(page, " News ");
  await expect(getButton(page, "News")).toBeVisible();
});

test("a blank name is rejected beside the field", async ({ page }) => {
  await chooseItemOption(page, "Noticias", "Rename");
  await submitName(page, "  ");
  await expect(page.getByRole("alert")).toHaveText("Enter a name");
});

test("closing a prompt asks before discarding typed text", async ({ page }) => {
  await chooseItemOption(page, "Noticias", "Rename");
  await page.getByRole("textbox").fill("News");
  await pressButton(page, "Close");
  await pressButton(page, "Keep editing");
  await expect(page.getByRole("textbox")).toHaveValue("News");
});

test("Attach subtitle adds the badge", async ({ page }) => {
  await pressButton(page, "Options for Noticias");
  await pickFiles(page, "Attach subtitle", [buildSubtitleFile("other.de.srt")]);
  await expect(getButton(page, "Noticias")).toContainText("DE");
});

test("Delete removes the row and its private copy after confirmation", async ({
  page,
}) => {
  await chooseItemOption(page, "Noticias", "Delete");
  await pressButton(
    page.getByRole("dialog", { name: "Delete “Noticias”?" }),
    "Delete",
  );
  await expect(getLibraryRows(page)).toHaveText([/Canción/]);
  await expect.poll(() => listStoredFiles(page, "media")).toHaveLength(1);
});

test("a folder filters the rows", async ({ page }) => {
  await moveToNewFolder(page, "Canción", "Music");
  await page.getByRole("radio", { name: "Music" }).click();
  await expect(getLibraryRows(page)).toHaveText([/Canción.*Music/]);
});

test("a folder name cannot be used twice", async ({ page }) => {
  await moveToNewFolder(page, "Canción", "Music");
  await moveToNewFolder(page, "Noticias", "music");
  await expect(page.getByRole("alert")).toHaveText(
    "You already have a folder with this name",
  );
});

test("renaming a folder updates its rows", async ({ page }) => {
  await moveToNewFolder(page, "Canción", "Music");
  await pressButton(page, "Folders");
  await pressButton(page, "Rename Music");
  await submitName(page, "Songs");
  await expect(
    getLibraryRows(page).filter({ hasText: "Canción" }),
  ).toContainText("Songs");
});

test("deleting the selected folder shows all items again", async ({ page }) => {
  await moveToNewFolder(page, "Canción", "Music");
  await page.getByRole("radio", { name: "Music" }).click();
  await pressButton(page, "Folders");
  await pressButton(page, "Delete Music");
  await pressButton(page, "Delete");
  await expect(getLibraryRows(page)).toHaveCount(2);
});
