import { writeFileSync } from "node:fs";
import path from "node:path";

import {
  createAppleTestAuthority,
  generateEcKeyPair,
} from "@/test/support/server/createAppleTestAuthority";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createConfiguredVerifiers } from "./createConfiguredVerifiers";
import { type Environment, parseConfig } from "../config";

const authority = createAppleTestAuthority();

const writeCredentialFile = (content: string | Buffer) => {
  const filePath = path.join(createTemporaryDirectory(), "credential");
  writeFileSync(filePath, content);
  return filePath;
};

const configureVerifiers = (settings: Environment) =>
  createConfiguredVerifiers(
    parseConfig({ DATABASE_URL: "postgresql://127.0.0.1/unused", ...settings }),
  );

// These verifiers address Apple's own API. The receipt has no product, so it is refused before any request.
test.each([
  ["false", "environment is not accepted"],
  ["true", "Transaction is not for"],
])(
  "applies APPLE_ACCEPT_SANDBOX=%s to a sandbox receipt signed under the configured root",
  async (acceptsSandbox, expectedMessage) => {
    const { apple } = configureVerifiers({
      APPLE_APP_ID: "1",
      APPLE_ISSUER_ID: "issuer-id",
      APPLE_KEY_ID: "key-id",
      APPLE_PRIVATE_KEY_FILE: writeCredentialFile(
        generateEcKeyPair().privateKey,
      ),
      APPLE_ROOT_CERTIFICATE_FILES: writeCredentialFile(
        authority.rootCertificate,
      ),
      APPLE_ACCEPT_SANDBOX: acceptsSandbox,
    });
    const receipt = authority.signPayload({
      bundleId: "app.cuewren",
      environment: "Sandbox",
    });

    await expect(apple?.verifyReceipt(receipt)).rejects.toThrow(
      expectedMessage,
    );
  },
);

test("rejects a service account file without a private key", () => {
  const accountPath = writeCredentialFile(
    '{"client_email":"verifier@example.test"}',
  );

  expect(() =>
    configureVerifiers({ GOOGLE_SERVICE_ACCOUNT_FILE: accountPath }),
  ).toThrow("private_key");
});
