import { ErrorCode } from "expo-iap";

import { CancellationError } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";

export const getStoreErrorCode = (error: unknown): unknown =>
  typeof error === "object" && error !== null && "code" in error
    ? error.code
    : undefined;

const getStoreErrorMessage = (code: unknown): string => {
  switch (code) {
    case ErrorCode.AlreadyOwned:
      return "This store account already has Premium. Use Restore to unlock it here.";
    case ErrorCode.BillingUnavailable:
    case ErrorCode.IapNotAvailable:
      return "Purchases aren't available on this device. Check your store account and any purchase restrictions.";
    case ErrorCode.ItemUnavailable:
    case ErrorCode.SkuNotFound:
      return "Premium isn't on sale in your store right now.";
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.QueryProduct:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      return "Can't reach the store. Check your connection.";
    default:
      return "The store couldn't complete that. Please try again.";
  }
};

/** Converts an expo-iap error, whose message is written for developers. */
export const convertStoreError = (error: unknown): Error => {
  const code = getStoreErrorCode(error);
  return code === ErrorCode.UserCancelled
    ? new CancellationError()
    : new UserFacingError(getStoreErrorMessage(code), { cause: error });
};
