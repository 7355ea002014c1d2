import { NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";

import { AppContextProvider } from "@/src/hooks/useAppContext";
import {
  createFreeContext,
  createPremiumContext,
} from "@/test/support/premiumContext";

import PremiumStatusCard from "./PremiumStatusCard";

const renderCard = (context) => {
  // An infinite gcTime schedules no timer that would outlive the test.
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { gcTime: Infinity } },
  });
  render(
    <AppContextProvider value={context}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <PremiumStatusCard />
        </NavigationContainer>
      </QueryClientProvider>
    </AppContextProvider>,
  );
};

test("Restore purchases shows the restored subscription", async () => {
  const context = await createFreeContext();
  await context.services.billing.purchase();
  renderCard(context);
  await userEvent.press(
    await screen.findByRole("button", { name: "Restore purchases" }),
  );
  expect(await screen.findByText("Premium is active")).toBeOnTheScreen();
});

test("Manage subscription opens the store's settings", async () => {
  const context = await createPremiumContext();
  const openSettings = jest
    .spyOn(context.services.billing, "openSubscriptionSettings")
    .mockResolvedValue();
  renderCard(context);
  await userEvent.press(
    await screen.findByRole("button", { name: "Manage subscription" }),
  );
  expect(openSettings).toHaveBeenCalled();
});
