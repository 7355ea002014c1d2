import type { ReactNode } from "react";

import Banner from "./Banner";

type Props = { message?: string; onRetry?: () => void };

const OfflineBanner = ({
  message = "You're offline",
  onRetry,
}: Props): ReactNode => (
  <Banner
    severity="warning"
    icon="cloud-off"
    message={message}
    action={onRetry && { label: "Retry", onPress: onRetry }}
  />
);

export default OfflineBanner;
