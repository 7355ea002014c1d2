import { type ReactNode, useState } from "react";

import { formatCount } from "@/src/domain/text/formatCount";
import { useQuarantinedValues } from "@/src/hooks/settings/useQuarantinedValues";

import QuarantineSheet from "./QuarantineSheet";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

/** Renders nothing while the quarantine is empty. */
const QuarantineCard = (): ReactNode => {
  const values = useQuarantinedValues();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (values.length === 0) return null;
  return (
    <Card>
      <ListRow
        title="Unreadable data"
        detail={`${formatCount(values.length, "entry", "entries")} set aside`}
        icon="warning-amber"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <QuarantineSheet
          values={values}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

export default QuarantineCard;
