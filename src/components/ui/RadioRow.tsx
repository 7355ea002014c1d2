import type { ReactNode } from "react";

import AppIcon from "./AppIcon";
import ListRow from "./ListRow";

type Props = {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

const RadioRow = ({ isSelected, ...rowProps }: Props): ReactNode => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected ? (
        <AppIcon name="radio-button-checked" color="brand" />
      ) : (
        <AppIcon name="radio-button-unchecked" color="outline" />
      )
    }
    {...rowProps}
  />
);

export default RadioRow;
