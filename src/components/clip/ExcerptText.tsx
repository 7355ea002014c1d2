import type { ReactNode } from "react";

import { getTextDirection } from "@/src/domain/text/textDirection";

import AppText from "../ui/AppText";

type Props = { text: string; numberOfLines: number };

/** Subtitle text in its own direction, truncated to `numberOfLines`. */
const ExcerptText = ({ text, numberOfLines }: Props): ReactNode => {
  const direction = getTextDirection(text);
  return (
    <AppText
      variant="label"
      numberOfLines={numberOfLines}
      style={{
        writingDirection: direction,
        textAlign: direction === "rtl" ? "right" : "left",
      }}
    >
      {text}
    </AppText>
  );
};

export default ExcerptText;
