import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { deleteQuarantinedValues } from "@/src/actions/quarantine/deleteQuarantinedValues";
import { shareQuarantinedValues } from "@/src/actions/quarantine/shareQuarantinedValues";
import { useAction } from "@/src/hooks/useAction";
import type { QuarantinedValue } from "@/src/storage/quarantine";

import { describeQuarantine } from "./describeQuarantine";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import Button from "../ui/Button";
import ConfirmSheet from "../ui/ConfirmSheet";

type Props = {
  values: QuarantinedValue[];
  onClose: () => void;
};

const QuarantineSheet = ({ values, onClose }: Props): ReactNode => {
  const shareValues = useAction(shareQuarantinedValues);
  const deleteValues = useAction(deleteQuarantinedValues);
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <ConfirmSheet
        title="Delete the unreadable data?"
        message="Its subtitles, clips and Cuewren's copies of its files go too, and can't be brought back. Your own files stay."
        confirmLabel="Delete for good"
        isDestructive
        onConfirm={() => deleteValues(values)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Unreadable data" layout="form" onClose={onClose}>
      <AppText color="textSecondary">
        {
          "Cuewren couldn't read this, so it set it aside unchanged. If an update can read it, it comes back by itself."
        }
      </AppText>
      {describeQuarantine(values).map(({ title, names }) => (
        <View key={title}>
          <AppText variant="title">{title}</AppText>
          {names.length > 0 && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={3}
            >
              {names.join(" · ")}
            </AppText>
          )}
        </View>
      ))}
      <Button
        label="Share as a file"
        variant="secondary"
        icon="share"
        onPress={() => shareValues(values)}
      />
      <Button
        label="Delete"
        variant="destructive"
        icon="delete-outline"
        onPress={() => setIsConfirming(true)}
      />
    </BottomSheet>
  );
};

export default QuarantineSheet;
