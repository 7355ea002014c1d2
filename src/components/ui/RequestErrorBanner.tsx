import type { ReactNode } from "react";

import { ApiOfflineError } from "@/src/domain/apiErrors";
import { getUserMessage } from "@/src/domain/errors";

import Banner from "./Banner";
import OfflineBanner from "./OfflineBanner";

type Props = { error: unknown; offlineMessage: string; onRetry: () => void };

/** The failure of a backend request: the offline banner, or the backend's own message. */
const RequestErrorBanner = ({
  error,
  offlineMessage,
  onRetry,
}: Props): ReactNode =>
  error instanceof ApiOfflineError ? (
    <OfflineBanner message={offlineMessage} onRetry={onRetry} />
  ) : (
    <Banner
      severity="error"
      message={getUserMessage(error)}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );

export default RequestErrorBanner;
