/** Returns "1 line" or "2 lines". */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count} ${count === 1 ? singular : plural}`;
