import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ScreenBoundary from "@/src/components/shell/ScreenBoundary";

const Stack = createNativeStackNavigator();
const readPlayerTitle = jest.fn();

const HomeScreen = () => <Text>Library</Text>;
const PlayerScreen = () => <Text>{readPlayerTitle()}</Text>;

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  readPlayerTitle.mockImplementation(() => {
    throw new Error("Simulated render failure");
  });
  render(
    <NavigationContainer
      initialState={{ routes: [{ name: "Home" }, { name: "Player" }] }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ScreenBoundary>{children}</ScreenBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

test("Go back leaves a screen that throws", async () => {
  fireEvent.press(await screen.findByRole("button", { name: "Go back" }));
  expect(screen.queryByText("This screen stopped working")).toBeNull();
});

test("Retry renders the screen again", async () => {
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  readPlayerTitle.mockImplementation(() => "Film");
  fireEvent.press(retryButton);
  expect(await screen.findByText("Film")).toBeOnTheScreen();
});
