import {
  AppStoreServerAPIClient,
  Environment,
} from "@apple/app-store-server-library";
import { readFileSync } from "node:fs";
import { z } from "zod";

import { createAppleVerifier } from "./createAppleVerifier";
import { createGoogleVerifier } from "./createGoogleVerifier";
import type { ReceiptVerifier, ReceiptVerifiers } from "./receiptVerifier";
import type { ServerConfig } from "../config";

const serviceAccountSchema = z.object({
  client_email: z.string().min(1),
  private_key: z.string().min(1),
});

const configureAppleVerifier = ({
  APPLICATION_ID: bundleId,
  APPLE_APP_ID: appAppleId,
  APPLE_ISSUER_ID: issuerId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY_FILE: keyPath,
  APPLE_ROOT_CERTIFICATE_FILES: certificatePaths,
  APPLE_ACCEPT_SANDBOX: acceptsSandbox,
}: ServerConfig): ReceiptVerifier | null => {
  if (!appAppleId || !issuerId || !keyId || !keyPath || !certificatePaths) {
    return null;
  }
  const privateKey = readFileSync(keyPath, "utf8");
  return createAppleVerifier({
    bundleId,
    appAppleId,
    rootCertificates: certificatePaths
      .split(",")
      .map((filePath) => readFileSync(filePath.trim())),
    environments: acceptsSandbox
      ? [Environment.PRODUCTION, Environment.SANDBOX]
      : [Environment.PRODUCTION],
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        privateKey,
        keyId,
        issuerId,
        bundleId,
        environment,
      ),
  });
};

const configureGoogleVerifier = ({
  APPLICATION_ID: packageName,
  GOOGLE_SERVICE_ACCOUNT_FILE: accountPath,
}: ServerConfig): ReceiptVerifier | null => {
  if (!accountPath) return null;
  const account = serviceAccountSchema.parse(
    JSON.parse(readFileSync(accountPath, "utf8")),
  );
  return createGoogleVerifier({
    packageName,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    fetchImplementation: fetch,
  });
};

/** Reads the credential files that `config` names, so a missing file fails at start-up. */
export const createConfiguredVerifiers = (
  config: ServerConfig,
): ReceiptVerifiers => ({
  apple: configureAppleVerifier(config),
  google: configureGoogleVerifier(config),
});
