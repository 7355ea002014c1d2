import type { ReactNode } from "react";

import type { SelectedLine } from "@/src/domain/playback/selectedLine";

type Props = { line: SelectedLine; selectedText: string };

const TranslateLineRow = (_props: Props): ReactNode => null;

export default TranslateLineRow;
