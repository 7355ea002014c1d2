import { createBrowserServices } from "@/adapters/browser/createBrowserServices";
import { registerServiceWorker } from "@/adapters/browser/registerServiceWorker";
import { registerApp } from "@/app/registerApp";

registerApp(
  createBrowserServices(process.env.EXPO_PUBLIC_BACKEND_URL ?? location.origin),
);
registerServiceWorker();
