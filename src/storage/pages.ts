import { UserFacingError } from "@/src/domain/errors";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a page stays under 1 MB. */
const MAX_PAGE_LENGTH = 330_000;

/** Splits `items` so that each page fits in one stored value as a JSON array. */
export const splitIntoPages = <Item>(
  items: readonly Item[],
  getJsonLength: (item: Item) => number,
): Item[][] => {
  const pages: Item[][] = [];
  let pageLength = Infinity;
  for (const item of items) {
    const itemLength = getJsonLength(item);
    if (itemLength > MAX_PAGE_LENGTH)
      throw new UserFacingError("A subtitle line is too long to save");
    if (pageLength + itemLength > MAX_PAGE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    pages[pages.length - 1].push(item);
    pageLength += itemLength + ",".length;
  }
  return pages;
};

/** Pages are numbered from 0 without gaps. */
export const listPageKeys = (
  createPageKey: (pageIndex: number) => string,
  hasKey: (key: string) => boolean,
): string[] => {
  const keys: string[] = [];
  while (hasKey(createPageKey(keys.length)))
    keys.push(createPageKey(keys.length));
  return keys;
};
