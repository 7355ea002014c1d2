import type { ReactNode } from "react";

import { updateSettings } from "@/src/actions/updatePreferences";
import type { LibrarySort } from "@/src/data/settings";
import { useAction } from "@/src/hooks/useAction";
import { useSettings } from "@/src/hooks/useSettings";

import BottomSheet from "../ui/BottomSheet";
import RadioRow from "../ui/RadioRow";

const SORT_OPTIONS: { sort: LibrarySort; title: string; detail: string }[] = [
  { sort: "name", title: "Name", detail: "A to Z" },
  { sort: "dateAdded", title: "Date added", detail: "Newest first" },
  { sort: "duration", title: "Duration", detail: "Longest first" },
  { sort: "lastPlayed", title: "Last played", detail: "Most recent first" },
];

type Props = { onClose: () => void };

const SortSheet = ({ onClose }: Props): ReactNode => {
  const { librarySort } = useSettings();
  const saveSettings = useAction(updateSettings);

  const selectSort = (sort: LibrarySort): void => {
    void saveSettings({ librarySort: sort });
    onClose();
  };

  return (
    <BottomSheet title="Sort by" onClose={onClose}>
      {SORT_OPTIONS.map(({ sort, title, detail }) => (
        <RadioRow
          key={sort}
          title={title}
          detail={detail}
          isSelected={sort === librarySort}
          onPress={() => selectSort(sort)}
        />
      ))}
    </BottomSheet>
  );
};

export default SortSheet;
