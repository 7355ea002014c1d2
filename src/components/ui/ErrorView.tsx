import type { ReactNode } from "react";

import { getUserMessage } from "@/src/domain/errors";

import Button from "./Button";
import StatusView from "./StatusView";

type Props = { title: string; error: unknown; onRetry: () => void };

/** Replaces content that failed to load. */
const ErrorView = ({ title, error, onRetry }: Props): ReactNode => (
  <StatusView
    icon="error-outline"
    title={title}
    message={getUserMessage(error)}
  >
    <Button label="Retry" onPress={onRetry} />
  </StatusView>
);

export default ErrorView;
