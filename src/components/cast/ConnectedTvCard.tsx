import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { MediaItem } from "@/src/data/mediaItem";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRecord } from "@/src/hooks/useRecords";
import type { CastSession } from "@/src/storage/castStore";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import TitledGroup from "../ui/TitledGroup";

type Props = {
  session: CastSession;
  /** The item from which the Cast screen was opened. */
  item: MediaItem;
  onReplaceMedia: () => void;
};

/** Offers the connected TV for another item, without a new code. */
const ConnectedTvCard = ({
  session,
  item,
  onReplaceMedia,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { mediaId, connection } = session;
  const castItem = useRecord("mediaItems", mediaId);
  return (
    <TitledGroup title={`Now on ${connection.deviceName}`}>
      <Card isPadded style={styles.card}>
        <AppText variant="title" numberOfLines={2}>
          {castItem?.title}
        </AppText>
        {item.id !== mediaId && (
          <Button
            label="Play this instead"
            icon="cast-connected"
            onPress={onReplaceMedia}
          />
        )}
        <Button
          label="Open remote"
          icon="settings-remote"
          variant="secondary"
          onPress={() => navigation.popTo("Player", { mediaId })}
        />
      </Card>
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

export default ConnectedTvCard;
