import omit from "lodash/omit";
import {
  createContext,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

type Sheets = Record<string, ReactNode>;

const SheetsContext = createContext<
  ((update: (sheets: Sheets) => Sheets) => void) | null
>(null);

/** Renders `sheet` in the nearest SheetHost for as long as the calling component is mounted. */
export const useSheetPortal = (sheet: ReactNode): void => {
  const id = useId();
  const setSheets = use(SheetsContext);
  if (!setSheets)
    throw new Error("useSheetPortal requires a SheetHost ancestor");
  useLayoutEffect(
    () => setSheets((sheets) => ({ ...sheets, [id]: sheet })),
    [id, setSheets, sheet],
  );
  useLayoutEffect(
    () => () => setSheets((sheets) => omit(sheets, [id])),
    [id, setSheets],
  );
};

type Props = { children: ReactNode };

/**
 * Stacks a screen's sheets over its content. React Native's Modal is not used because iOS cannot
 * present a picker, a share sheet or another screen while a Modal is being dismissed.
 */
const SheetHost = ({ children }: Props): ReactNode => {
  const [sheets, setSheets] = useState<Sheets>({});
  const layers = Object.entries({ content: children, ...sheets });
  return (
    <SheetsContext value={setSheets}>
      <View style={styles.host}>
        {layers.map(([id, layer], index) => {
          const isCovered = index < layers.length - 1;
          return (
            <View
              key={id}
              collapsable={false}
              aria-hidden={isCovered}
              inert={isCovered}
              style={StyleSheet.absoluteFill}
            >
              {layer}
            </View>
          );
        })}
      </View>
    </SheetsContext>
  );
};

const styles = StyleSheet.create({
  host: { flex: 1, overflow: "hidden" },
});

export default SheetHost;
