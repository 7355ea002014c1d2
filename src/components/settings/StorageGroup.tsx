import prettyBytes from "pretty-bytes";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ConfirmSheet from "../ui/ConfirmSheet";
import IconButton from "../ui/IconButton";
import TitledGroup from "../ui/TitledGroup";

type StorageEntry = {
  id: string;
  title: string;
  sizeBytes: number;
  /** The name of the delete button and the title of its confirmation. */
  deleteLabel: string;
  deleteEntry: () => Promise<unknown>;
};

type Props = {
  title: string;
  entries: StorageEntry[];
  emptyMessage: string;
  deleteMessage: string;
  onDeleted: () => void;
};

const StorageGroup = ({
  title,
  entries,
  emptyMessage,
  deleteMessage,
  onDeleted,
}: Props): ReactNode => {
  const [entryToDelete, setEntryToDelete] = useState<StorageEntry | null>(null);
  return (
    <TitledGroup title={title}>
      <Card isPadded={entries.length === 0}>
        {entries.length === 0 && (
          <AppText variant="secondary" color="textSecondary">
            {emptyMessage}
          </AppText>
        )}
        {entries.map((entry) => (
          <View key={entry.id} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="title" numberOfLines={2}>
                {entry.title}
              </AppText>
              <AppText variant="time" color="textSecondary">
                {prettyBytes(entry.sizeBytes)}
              </AppText>
            </View>
            <IconButton
              icon="delete-outline"
              label={entry.deleteLabel}
              color="danger"
              onPress={() => setEntryToDelete(entry)}
            />
          </View>
        ))}
      </Card>
      {entryToDelete && (
        <ConfirmSheet
          title={`${entryToDelete.deleteLabel}?`}
          message={deleteMessage}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => entryToDelete.deleteEntry().then(onDeleted)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});

export default StorageGroup;
