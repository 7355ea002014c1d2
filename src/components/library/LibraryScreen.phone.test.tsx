import { NavigationContainer } from "@react-navigation/native";
import { fireEventAsync, render, screen } from "@testing-library/react-native";

import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";
import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createTestContext } from "@/test/support/createTestContext";

import LibraryScreen from "./LibraryScreen";
import SheetHost from "../ui/SheetHost";

jest.mock("../ui/AppIcon", () => () => null);

test("denied storage permission leads to the system settings", async () => {
  const filePicker = {
    pickMediaFiles: () => Promise.reject(new StoragePermissionError()),
    openSystemSettings: jest.fn(async () => undefined),
  };
  render(
    <AppContextProvider value={await createTestContext({ filePicker })}>
      <NavigationContainer>
        <SheetHost>
          <LibraryScreen />
        </SheetHost>
      </NavigationContainer>
    </AppContextProvider>,
  );

  await fireEventAsync.press(screen.getByRole("button", { name: "Import" }));
  await fireEventAsync.press(
    screen.getByRole("button", { name: "Open system settings" }),
  );

  expect(filePicker.openSystemSettings).toHaveBeenCalledTimes(1);
});
