import { type ReactNode, useState } from "react";

import type { MediaItem } from "@/src/data/mediaItem";
import { queryLibrary } from "@/src/domain/library/queryLibrary";
import { useSettings } from "@/src/hooks/useSettings";

import LibraryToolbar from "./LibraryToolbar";
import MediaList from "./MediaList";
import StatusView from "../ui/StatusView";

type Props = {
  items: MediaItem[];
  folderId: string | null;
  onSelectFolder: (folderId: string | null) => void;
};

/** A library that has items: the toolbar and the rows that match it. */
const LibraryContent = ({
  items,
  folderId,
  onSelectFolder,
}: Props): ReactNode => {
  const { librarySort } = useSettings();
  const [searchText, setSearchText] = useState("");
  return (
    <MediaList
      items={queryLibrary(items, { searchText, folderId, sort: librarySort })}
      header={
        <LibraryToolbar
          folderId={folderId}
          onSelectFolder={onSelectFolder}
          onSearch={setSearchText}
        />
      }
      emptyState={
        searchText ? (
          <StatusView
            icon="search-off"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        ) : (
          <StatusView
            icon="folder-open"
            title="This folder is empty"
            message="Import files into it, or move items here from their options."
          />
        )
      }
    />
  );
};

export default LibraryContent;
