import { createBrowserServices } from "@/adapters/browser/createBrowserServices";
import { registerApp } from "@/app/registerApp";
import { createFakeApi } from "@/dev/stand-ins/createFakeApi";
import { createFakeBilling } from "@/dev/stand-ins/createFakeBilling";
import { createFakeCaster } from "@/dev/stand-ins/createFakeCaster";
import { createFakeSpeechServices } from "@/dev/stand-ins/createFakeSpeechServices";

// The entry point of browser tests. It replaces the store, and the services named in `window.standIns`.
const { standIns = [] } = window as { standIns?: string[] };
const realServices = createBrowserServices(location.origin);
const services = {
  ...realServices,
  billing: createFakeBilling(realServices),
  ...(standIns.includes("api") && { api: createFakeApi() }),
  ...(standIns.includes("caster") && { caster: createFakeCaster() }),
  ...(standIns.includes("speech") && createFakeSpeechServices()),
};

// Contract tests and benchmarks call the adapters through `window.services`.
Object.assign(window, { services });
registerApp(services);
