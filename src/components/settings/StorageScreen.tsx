import { type ReactNode, useCallback } from "react";

import { measureStorageUsage } from "@/src/actions/settings/storageUsage";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import StorageContent from "./StorageContent";
import ErrorView from "../ui/ErrorView";
import LoadingView from "../ui/LoadingView";
import ScreenLayout from "../ui/ScreenLayout";

const StorageScreen = (): ReactNode => {
  const context = useAppContext();
  const {
    value: usage,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => measureStorageUsage(context), [context]));
  return (
    <ScreenLayout title="Storage">
      {usage && <StorageContent usage={usage} onDeleted={reloadValue} />}
      {!usage && !error && <LoadingView label="Measuring storage" />}
      {error !== undefined && (
        <ErrorView
          title="Can't measure storage"
          error={error}
          onRetry={reloadValue}
        />
      )}
    </ScreenLayout>
  );
};

export default StorageScreen;
