import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  purchasePremium,
  restorePremium,
} from "@/src/actions/premium/purchasePremium";
import { CancellationError } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import type { StoreProduct } from "@/src/services/billing";

import { useAppContext } from "../useAppContext";

type Checkout = {
  productQuery: UseQueryResult<StoreProduct>;
  isPurchasing: boolean;
  isRestoring: boolean;
  isPaymentPending: boolean;
  /** The failure of the latest purchase or restore. */
  error: Error | null;
  startPurchase(productId: string): void;
  startRestore(): void;
};

export const useCheckout = (): Checkout => {
  const context = useAppContext();
  const productQuery = useQuery({
    queryKey: ["premiumProduct"],
    async queryFn() {
      const [product] = await context.services.billing.getProducts();
      if (product) return product;
      throw new UserFacingError(
        "Premium isn't on sale in your store right now.",
      );
    },
  });
  const purchase = useMutation({
    mutationFn: (productId: string) => purchasePremium(context, productId),
  });
  const restore = useMutation({ mutationFn: () => restorePremium(context) });
  const error = purchase.error ?? restore.error;

  return {
    productQuery,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    isPaymentPending: purchase.data === "pending",
    error: error instanceof CancellationError ? null : error,
    startPurchase(productId) {
      restore.reset();
      purchase.mutate(productId);
    },
    startRestore() {
      purchase.reset();
      restore.mutate();
    },
  };
};
