import type { ReactNode } from "react";

import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";

import EditorLoader from "./EditorLoader";
import MissingItemScreen from "../library/MissingItemScreen";
import PremiumGuard from "../premium/PremiumGuard";
import Button from "../ui/Button";
import ScreenLayout from "../ui/ScreenLayout";
import StatusView from "../ui/StatusView";

type Props = ScreenProps<"Editor">;

const renderInLayout = (content: ReactNode): ReactNode => (
  <ScreenLayout title="Editor">{content}</ScreenLayout>
);

const EditorScreen = ({ navigation, route }: Props): ReactNode => {
  const track = useRecord("tracks", route.params.trackId);
  const item = useRecord("mediaItems", route.params.mediaId);

  if (!item) return <MissingItemScreen title="Editor" />;
  if (track?.mediaId !== item.id) {
    return renderInLayout(
      <StatusView
        icon="subtitles-off"
        title="These subtitles are no longer in your library"
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </StatusView>,
    );
  }
  return (
    <PremiumGuard feature="editing" renderLocked={renderInLayout}>
      <EditorLoader item={item} track={track} />
    </PremiumGuard>
  );
};

export default EditorScreen;
