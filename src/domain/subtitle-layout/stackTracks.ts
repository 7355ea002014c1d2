import sortBy from "lodash/sortBy";

type Stack<Track> = {
  /** From top to bottom. `spaceAbove` is a fraction of the height that no track occupies. */
  rows: { track: Track; spaceAbove: number }[];
  spaceBelow: number;
};

/**
 * Orders `tracks` by `verticalPos` and distributes the free height around them. Only free height
 * is distributed, so tracks cannot overlap whatever their heights are. Ties keep the input order.
 */
export const stackTracks = <Track extends { style: { verticalPos: number } }>(
  tracks: readonly Track[],
): Stack<Track> => {
  const sortedTracks = sortBy(tracks, (track) => track.style.verticalPos);
  const positions = [
    0,
    ...sortedTracks.map((track) => track.style.verticalPos),
  ];
  return {
    rows: sortedTracks.map((track, index) => ({
      track,
      spaceAbove: positions[index + 1] - positions[index],
    })),
    spaceBelow: 1 - positions[sortedTracks.length],
  };
};
