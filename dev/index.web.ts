import { createBrowserServices } from "@/adapters/browser/createBrowserServices";
import { registerServiceWorker } from "@/adapters/browser/registerServiceWorker";
import { registerApp } from "@/app/registerApp";

import { BACKEND_PORT } from "./ports";
import { createFakeBilling } from "./stand-ins/createFakeBilling";

const services = createBrowserServices(
  `http://${location.hostname}:${BACKEND_PORT}`,
);

registerApp({ ...services, billing: createFakeBilling(services) });
registerServiceWorker();
