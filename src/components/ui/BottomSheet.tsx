import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import SheetFrame from "./SheetFrame";
import { useSheetPortal } from "./SheetHost";

type Props = {
  title: string;
  onClose: () => void;
  /** "rows" and "form" scroll their children; "list" gives the full height to a child that scrolls itself. */
  layout?: "rows" | "form" | "list";
  /** Keeps the picture visible: the sheet has no scrim, and in landscape it is at the right edge. */
  isLiveAdjustment?: boolean;
  children: ReactNode;
};

/**
 * A sheet that is open while mounted. Its children render in the screen's SheetHost, so they do not
 * receive React contexts that are provided inside the screen.
 */
const BottomSheet = ({
  title,
  onClose,
  layout = "rows",
  isLiveAdjustment = false,
  children,
}: Props): ReactNode => {
  useSheetPortal(
    <SheetFrame
      title={title}
      onClose={onClose}
      isFullHeight={layout === "list"}
      isLiveAdjustment={isLiveAdjustment}
    >
      {layout === "list" ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          contentContainerStyle={styles[layout]}
        >
          {children}
        </ScrollView>
      )}
    </SheetFrame>,
  );
  return null;
};

const styles = StyleSheet.create({
  rows: { paddingBottom: SPACING.md },
  form: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});

export default BottomSheet;
