import { parseConfig } from "./config";

const DATABASE_URL = "postgresql://127.0.0.1/cuewren";

test("requires DATABASE_URL", () => {
  expect(() => parseConfig({})).toThrow("DATABASE_URL");
});

test("treats an empty variable as unset", () => {
  expect(parseConfig({ DATABASE_URL, PORT: "" }).PORT).toBe(8787);
});

test.each([
  ["PORT", "http"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["CORS_ORIGINS", "example.test"],
  ["REQUESTS_PER_MINUTE", "0"],
  ["TRANSLATION_TIMEOUT_MS", "15000"],
  ["APPLE_ACCEPT_SANDBOX", "Xcode"],
])("rejects %s=%s", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test.each([
  [{ TRANSLATION_URL: "http://127.0.0.1:8080/v1" }, "TRANSLATION_MODEL"],
  [{ APPLE_KEY_ID: "key-id" }, "APPLE_ROOT_CERTIFICATE_FILES"],
])("rejects %j without %s", (settings, missingName) => {
  expect(() => parseConfig({ DATABASE_URL, ...settings })).toThrow(missingName);
});
