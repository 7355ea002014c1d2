import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { recordStreamVisit } from "@/src/actions/stream/streamHistory";
import { groupStreamEntries } from "@/src/domain/stream/groupStreamEntries";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import StreamAddressForm from "./StreamAddressForm";
import StreamRow from "./StreamRow";
import MediaItemMenu from "../library/MediaItemMenu";
import AppText from "../ui/AppText";
import OfflineBanner from "../ui/OfflineBanner";
import StatusView from "../ui/StatusView";

const StreamScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const rows = groupStreamEntries(useRecords("streamEntries"));
  const recordVisit = useAction(recordStreamVisit);
  const [menuMediaId, setMenuMediaId] = useState<string | null>(null);
  const menuItem = useRecord("mediaItems", menuMediaId);

  const playStream = async (url: string): Promise<void> => {
    const mediaId = await recordVisit(url);
    if (mediaId) navigation.navigate("Player", { mediaId });
  };

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <AppText
              role="heading"
              variant="label"
              color="textSecondary"
              style={styles.heading}
            >
              {row}
            </AppText>
          ) : (
            <StreamRow
              entry={row}
              onPlay={playStream}
              onOpenMenu={setMenuMediaId}
            />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {!isOnline && (
              <OfflineBanner message="You're offline. Streams need a connection." />
            )}
            <StreamAddressForm onPlay={playStream} />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.heading}>
            <StatusView
              icon="language"
              title="No streams yet"
              message="Paste the address of a video file, a podcast episode or an HLS stream. Each one keeps its subtitles and position."
            />
          </View>
        }
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={CONTENT_COLUMN}
      />
      {menuItem && (
        <MediaItemMenu item={menuItem} onClose={() => setMenuMediaId(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  heading: { marginTop: SPACING.lg },
});

export default StreamScreen;
