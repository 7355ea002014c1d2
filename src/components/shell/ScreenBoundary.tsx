import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Button from "../ui/Button";
import SheetHost from "../ui/SheetHost";
import StatusView from "../ui/StatusView";

type Props = { children: ReactNode };

/** Wraps every stack screen: hosts its sheets, and offers a way back when it throws. */
const ScreenBoundary = ({ children }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <StatusView
          icon="error-outline"
          title="This screen stopped working"
          message="Your library and subtitles are safe."
        >
          <Button label="Retry" onPress={resetErrorBoundary} />
          {navigation.canGoBack() && (
            <Button
              label="Go back"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          )}
        </StatusView>
      )}
    >
      <SheetHost>{children}</SheetHost>
    </ErrorBoundary>
  );
};

export default ScreenBoundary;
