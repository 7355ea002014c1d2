import type { ReactNode } from "react";

import type { SelectedLine } from "@/src/domain/playback/selectedLine";

type Props = { line: SelectedLine };

const ShareAudioRow = (_props: Props): ReactNode => null;

export default ShareAudioRow;
