import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Cue } from "@/src/data/cue";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { formatCount } from "@/src/domain/text/formatCount";
import { useListedCues } from "@/src/hooks/subtitles/useListedCues";
import { RADII, SPACING, TOAST_SHADOW } from "@/src/theme/metrics";

import FollowingCueList from "./FollowingCueList";
import SubtitleRow from "./SubtitleRow";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import SearchField from "../ui/SearchField";
import UnmountWhenHidden from "../ui/UnmountWhenHidden";

type Props = {
  track: LoadedTrack;
  pairedTrack: LoadedTrack | null;
  /** Null before the first cue. */
  currentCueIndex: number | null;
  /** Conceals the current and later lines of `track`, except in search results. */
  isConcealed?: boolean;
  /** The same for `pairedTrack`. */
  isPairConcealed?: boolean;
  onSeek: (cue: Cue) => void;
  onOpenLine?: (cue: Cue) => void;
};

/** A track's cues with their paired lines. It follows the current cue until the learner scrolls. */
const SubtitleList = ({
  track,
  pairedTrack,
  currentCueIndex,
  isConcealed = false,
  isPairConcealed = false,
  onSeek,
  onOpenLine,
}: Props): ReactNode => {
  const [query, setQuery] = useState("");
  const [isFollowing, setIsFollowing] = useState(true);
  const { cues, pairedCues } = useListedCues(track, pairedTrack, query);
  const isSearching = query !== "";

  const seekToCue = (cue: Cue): void => {
    setIsFollowing(true);
    onSeek(cue);
  };

  const changeQuery = (newQuery: string): void => {
    setQuery(newQuery.trim());
    setIsFollowing(true);
  };

  const renderCue = (cue: Cue): ReactElement => {
    const canConceal = !isSearching && cue.index >= (currentCueIndex ?? 0);
    return (
      <SubtitleRow
        cue={cue}
        pairedCues={pairedCues?.[cue.index]}
        offsetMs={track.offsetMs}
        isCurrent={cue.index === currentCueIndex}
        isConcealed={canConceal && isConcealed}
        isPairConcealed={canConceal && isPairConcealed}
        onPress={seekToCue}
        onOpenLine={onOpenLine}
      />
    );
  };

  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchField label="Search lines" onSearch={changeQuery} />
        {isSearching && (
          <AppText
            aria-live="polite"
            variant="secondary"
            color="textSecondary"
            style={styles.resultCount}
          >
            {cues.length > 0 ? formatCount(cues.length, "line") : "No lines"}{" "}
            found
          </AppText>
        )}
      </View>
      <UnmountWhenHidden>
        <FollowingCueList
          key={`${track.id}/${query}`}
          cues={cues}
          followedIndex={
            isFollowing && !isSearching ? (currentCueIndex ?? 0) : null
          }
          renderCue={renderCue}
          onManualScroll={() => setIsFollowing(false)}
        />
      </UnmountWhenHidden>
      {!isFollowing && !isSearching && (
        <Button
          label="Current line"
          icon="my-location"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { gap: SPACING.sm, padding: SPACING.sm },
  resultCount: { paddingHorizontal: SPACING.md },
  followButton: {
    position: "absolute",
    bottom: SPACING.md,
    alignSelf: "center",
    borderRadius: RADII.pill,
    boxShadow: TOAST_SHADOW,
  },
});

export default SubtitleList;
