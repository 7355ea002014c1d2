import { combineCastProviders } from "./combineCastProviders";

const BACKEND_URL = "https://cuewren.example";
const offlineReceiver = {
  discover: () => Promise.reject(new Error("offline")),
};

test("lists DLNA TVs while the backend is unreachable", async () => {
  const device = { id: "1", name: "TV", kind: "dlna" };
  const caster = combineCastProviders(BACKEND_URL, {
    receiver: offlineReceiver,
    dlna: { discover: async () => [device] },
  });
  expect(await caster.discover()).toEqual([device]);
});

test("reports the failure when no TV is found", async () => {
  const caster = combineCastProviders(BACKEND_URL, {
    receiver: offlineReceiver,
  });
  await expect(caster.discover()).rejects.toThrow("offline");
});
