import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useCallback } from "react";

import { useAppContext } from "@/src/hooks/useAppContext";
import { useAsyncValue } from "@/src/hooks/useAsyncValue";

type Props = Omit<ImageProps, "source"> & {
  /** An app URI or an http(s) URL. */
  uri: string;
};

/** An image from FileStore. It is transparent while loading and when the file is missing. */
const StoredImage = ({ uri, ...imageProps }: Props): ReactNode => {
  const { files } = useAppContext().services;
  const { value: url } = useAsyncValue(
    useCallback(() => files.resolveUri(uri), [files, uri]),
  );
  return (
    <Image
      accessibilityLabel=""
      // A disk cache would duplicate files that are already on disk.
      cachePolicy="memory"
      recyclingKey={uri}
      source={url ? { uri: url } : null}
      {...imageProps}
    />
  );
};

export default StoredImage;
