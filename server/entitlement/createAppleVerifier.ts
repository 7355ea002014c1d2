import {
  type AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";

import { InvalidReceiptError, type ReceiptVerifier } from "./receiptVerifier";
import { LoggableError } from "../errors";

/** The library skips signature verification in its Xcode and LocalTesting environments. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

type AppleOptions = {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  environments: SignedEnvironment[];
  createApiClient(environment: SignedEnvironment): AppStoreServerAPIClient;
};

type EnvironmentClients = {
  signatureVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
};

/** Verifies the receipt's signature and bundle id, and selects the clients of its environment. */
const decodeReceipt = async (
  candidates: EnvironmentClients[],
  receipt: string,
): Promise<
  EnvironmentClients & { transaction: JWSTransactionDecodedPayload }
> => {
  for (const clients of candidates) {
    try {
      const transaction =
        await clients.signatureVerifier.verifyAndDecodeTransaction(receipt);
      return { ...clients, transaction };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw new InvalidReceiptError(
          `Transaction verification failed: ${VerificationStatus[error.status]}`,
        );
      }
    }
  }
  throw new InvalidReceiptError("Transaction environment is not accepted");
};

const getAccessExpiry = async (
  signatureVerifier: SignedDataVerifier,
  {
    status,
    signedTransactionInfo = "",
    signedRenewalInfo = "",
  }: LastTransactionsItem,
): Promise<Date | null> => {
  const { productId, revocationDate, expiresDate } =
    await signatureVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (productId !== PREMIUM_PRODUCT_ID || revocationDate) return null;

  if (status === Status.BILLING_GRACE_PERIOD) {
    const { gracePeriodExpiresDate } =
      await signatureVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return gracePeriodExpiresDate ? new Date(gracePeriodExpiresDate) : null;
  }
  return status === Status.ACTIVE && expiresDate ? new Date(expiresDate) : null;
};

/**
 * Verifies StoreKit 2 transactions. A receipt only identifies the subscription: a renewal or a
 * refund does not change it, so the state always comes from the App Store Server API.
 */
export const createAppleVerifier = (options: AppleOptions): ReceiptVerifier => {
  // Online checks would refuse an old receipt whose signing certificate has since expired.
  // They are redundant here, because Apple's API confirms every receipt.
  const enableOnlineChecks = false;
  const candidates = options.environments.map((environment) => ({
    signatureVerifier: new SignedDataVerifier(
      options.rootCertificates,
      enableOnlineChecks,
      environment,
      options.bundleId,
      options.appAppleId,
    ),
    apiClient: options.createApiClient(environment),
  }));

  return {
    async verifyReceipt(receipt) {
      const { transaction, signatureVerifier, apiClient } = await decodeReceipt(
        candidates,
        receipt,
      );
      const { productId, originalTransactionId: storeId } = transaction;
      if (productId !== PREMIUM_PRODUCT_ID || !storeId) {
        throw new InvalidReceiptError(
          `Transaction is not for ${PREMIUM_PRODUCT_ID}`,
        );
      }

      const { data: groups = [] } =
        await apiClient.getAllSubscriptionStatuses(storeId);
      const latestItem = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === storeId);
      if (!latestItem) {
        throw new LoggableError(
          "Status response omits the requested subscription",
        );
      }
      return {
        storeId,
        expiresAt: await getAccessExpiry(signatureVerifier, latestItem),
      };
    },
  };
};
