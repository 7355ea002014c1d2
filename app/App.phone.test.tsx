import { render, screen } from "@testing-library/react-native";

import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import { createTestServices } from "@/test/support/createTestContext";

import App from "./App";

jest.mock("./RootStack", () => () => null);

test("refuses to open data from a newer version", async () => {
  const keyValueStore = createMemoryKeyValueStore({ "format-version": "99" });
  render(<App services={createTestServices({ keyValueStore })} />);
  expect(await screen.findByText(/saved by a newer Cuewren/)).toBeOnTheScreen();
});
