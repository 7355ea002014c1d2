import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderAsync, screen } from "@testing-library/react-native";

import { createDlnaProvider } from "@/adapters/common/dlna/createDlnaProvider";
import { AppContextProvider } from "@/src/hooks/useAppContext";

import DeviceList from "./DeviceList";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

test("asks for local network access when the search cannot be sent", async () => {
  const sockets = {
    createUdpSocket() {
      throw new Error("No route to host");
    },
  };
  const services = { caster: createDlnaProvider({ sockets }) };
  await renderAsync(
    <AppContextProvider value={{ services }}>
      <QueryClientProvider client={new QueryClient()}>
        <DeviceList disabled={false} onSelect={jest.fn()} />
      </QueryClientProvider>
    </AppContextProvider>,
  );
  expect(
    await screen.findByText(
      /allow Cuewren to use the local network/,
      {},
      { timeout: 20_000 },
    ),
  ).toBeOnTheScreen();
});
