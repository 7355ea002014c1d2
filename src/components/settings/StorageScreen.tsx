import { type ReactNode, useCallback } from "react";

import { measureStorageUsage } from "@/src/actions/settings/storageUsage";
import { getUserMessage } from "@/src/domain/errors";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import StorageContent from "./StorageContent";
import Button from "../ui/Button";
import LoadingView from "../ui/LoadingView";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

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
        <StatusView
          icon="error-outline"
          title="Can't measure storage"
          message={getUserMessage(error)}
        >
          <Button label="Retry" onPress={reloadValue} />
        </StatusView>
      )}
    </ScreenLayout>
  );
};

export default StorageScreen;
