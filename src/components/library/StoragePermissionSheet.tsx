import type { ReactNode } from "react";

import { showError } from "@/src/actions/toasts";
import { useAppContext } from "@/src/hooks/useAppContext";

import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";

type Props = { onRetry: () => void; onClose: () => void };

const StoragePermissionSheet = ({ onRetry, onClose }: Props): ReactNode => {
  const context = useAppContext();
  const { openSystemSettings } = context.services.filePicker;
  return (
    <BottomSheet
      title="Allow access to storage"
      layout="form"
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Cuewren needs storage permission to open the video, audio and subtitle
        files that you choose. It reads no other files.
      </AppText>
      {openSystemSettings ? (
        <Button
          label="Open system settings"
          icon="open-in-new"
          onPress={() =>
            openSystemSettings().catch((error: unknown) =>
              showError(context, error),
            )
          }
        />
      ) : (
        <AppText color="textSecondary">
          Open the site settings from the address bar and let this site save
          data on your device. A private window may not allow it.
        </AppText>
      )}
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </BottomSheet>
  );
};

export default StoragePermissionSheet;
