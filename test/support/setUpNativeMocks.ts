import "react-native-gesture-handler/jestSetup";

import { TextDecoder } from "node:util";

// Seeing Node's Buffer, @exodus/bytes expects Node's TextDecoder instead of Expo's UTF-8-only one.
Object.assign(globalThis, { TextDecoder });

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
