import type { ReactNode } from "react";

import { getTextDirection } from "@/src/domain/text/textDirection";
import { TEXT_DIRECTION_STYLES } from "@/src/theme/subtitleText";

import AppText from "../ui/AppText";

type Props = { text: string; numberOfLines: number };

/** Subtitle text in its own direction, truncated to `numberOfLines`. */
const ExcerptText = ({ text, numberOfLines }: Props): ReactNode => {
  const direction = getTextDirection(text);
  return (
    <AppText
      variant="label"
      numberOfLines={numberOfLines}
      style={TEXT_DIRECTION_STYLES[direction]}
    >
      {text}
    </AppText>
  );
};

export default ExcerptText;
