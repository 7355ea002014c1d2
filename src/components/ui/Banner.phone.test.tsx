import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import Banner from "./Banner";

jest.mock("./AppIcon", () => () => null);

const renderBanner = (fontScale: number) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <Banner
      severity="info"
      message="Sound needs Premium."
      action={{ label: "Get Premium", onPress: jest.fn() }}
    />,
  );
};

test("the action is beside the message at the default font scale", () => {
  renderBanner(1);
  expect(screen.root).toHaveStyle({ flexDirection: "row" });
});

test("the action is below the message at twice the font scale", () => {
  renderBanner(2);
  expect(screen.root).not.toHaveStyle({ flexDirection: "row" });
});
