import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { deleteFolder, renameFolder } from "@/src/actions/library/folders";
import { type Folder, folderNameSchema } from "@/src/data/folder";
import { formatCount } from "@/src/domain/text/formatCount";
import { useAction } from "@/src/hooks/useAction";
import { useAppContext } from "@/src/hooks/useAppContext";
import { useRecords } from "@/src/hooks/useRecords";

import AppText from "../ui/AppText";
import ConfirmSheet from "../ui/ConfirmSheet";
import IconButton from "../ui/IconButton";
import TextPromptSheet from "../ui/TextPromptSheet";

type Props = { folder: Folder };

const FolderRow = ({ folder }: Props): ReactNode => {
  const context = useAppContext();
  const runDeleteFolder = useAction(deleteFolder);
  const itemCount = useRecords("mediaItems").filter(
    (item) => item.folderId === folder.id,
  ).length;
  const [openSheet, setOpenSheet] = useState<"rename" | "delete" | null>(null);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title">{folder.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatCount(itemCount, "item")}
        </AppText>
      </View>
      <IconButton
        icon="edit"
        label={`Rename ${folder.name}`}
        onPress={() => setOpenSheet("rename")}
      />
      <IconButton
        icon="delete-outline"
        label={`Delete ${folder.name}`}
        color="danger"
        onPress={() => setOpenSheet("delete")}
      />
      {openSheet === "rename" && (
        <TextPromptSheet
          title="Rename folder"
          label="Name"
          initialValue={folder.name}
          schema={folderNameSchema}
          onSubmit={(name) => renameFolder(context, folder.id, name)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title={`Delete “${folder.name}”?`}
          message="The items in this folder stay in your library."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runDeleteFolder(folder.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  text: { flex: 1 },
});

export default FolderRow;
