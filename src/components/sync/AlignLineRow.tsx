import type { ReactNode } from "react";

import type { SelectedLine } from "@/src/domain/playback/selectedLine";

type Props = { line: SelectedLine; positionMs: number; onAligned: () => void };

const AlignLineRow = (_props: Props): ReactNode => null;

export default AlignLineRow;
