import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import type {
  ThirdPartyNotice,
  ThirdPartyNotices,
} from "@/src/data/thirdPartyNotices";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import SearchField from "../ui/SearchField";
import StatusView from "../ui/StatusView";

type Props = ThirdPartyNotices;

const NoticeList = ({ notices, texts }: Props): ReactNode => {
  const [searchText, setSearchText] = useState("");
  const [openNotice, setOpenNotice] = useState<ThirdPartyNotice | null>(null);
  const matchingNotices = notices.filter(({ name, licence }) =>
    `${name} ${licence}`
      .toLowerCase()
      .includes(searchText.trim().toLowerCase()),
  );
  return (
    <>
      <FlatList
        data={matchingNotices}
        keyExtractor={(notice) => `${notice.name}/${notice.textIndex}`}
        renderItem={({ item: notice }) => (
          <Card style={styles.card}>
            <ListRow
              title={notice.name}
              detail={notice.licence}
              icon="chevron-right"
              onPress={() => setOpenNotice(notice)}
            />
          </Card>
        )}
        ListHeaderComponent={
          <SearchField label="Search licences" onSearch={setSearchText} />
        }
        ListEmptyComponent={<StatusView icon="search-off" title="No matches" />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_COLUMN}
      />
      {openNotice && (
        <BottomSheet
          title={openNotice.name}
          layout="form"
          onClose={() => setOpenNotice(null)}
        >
          <AppText selectable variant="secondary" color="textSecondary">
            Source: {openNotice.sourceUrl}
          </AppText>
          {/* One view for each paragraph: iOS draws nothing for a text view as tall as the GPL. */}
          {texts[openNotice.textIndex].split("\n\n").map((paragraph, index) => (
            <AppText key={index} selectable variant="secondary">
              {paragraph}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
});

export default NoticeList;
