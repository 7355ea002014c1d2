import { createPhoneServices } from "@/adapters/phone/createPhoneServices";
import { registerApp } from "@/app/registerApp";
import Constants from "expo-constants";

import { BACKEND_PORT } from "./ports";
import { createFakeBilling } from "./stand-ins/createFakeBilling";

// The backend runs on the same computer as the bundler.
const { hostname } = new URL(
  `http://${Constants.expoConfig?.hostUri ?? "localhost"}`,
);
const services = createPhoneServices(`http://${hostname}:${BACKEND_PORT}`);

registerApp({ ...services, billing: createFakeBilling(services) });
