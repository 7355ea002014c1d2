import type { ReactNode } from "react";

import {
  type ThirdPartyNotices,
  thirdPartyNoticesSchema,
} from "@/src/data/thirdPartyNotices";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

import NoticeList from "./NoticeList";
import Button from "../ui/Button";
import LoadingView from "../ui/LoadingView";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

const loadNotices = async (): Promise<ThirdPartyNotices> =>
  thirdPartyNoticesSchema.parse(
    (await import("@/assets/licences.json")).default,
  );

const ThirdPartyNoticesScreen = (): ReactNode => {
  const { value, error, reloadValue } = useAsyncValue(loadNotices);
  return (
    <ScreenLayout title="Licences">
      {value && <NoticeList notices={value.notices} texts={value.texts} />}
      {!value && !error && <LoadingView label="Loading licences" />}
      {error !== undefined && (
        <StatusView
          icon="cloud-off"
          title="Can't load the licences"
          message="Check your connection."
        >
          <Button label="Retry" onPress={reloadValue} />
        </StatusView>
      )}
    </ScreenLayout>
  );
};

export default ThirdPartyNoticesScreen;
