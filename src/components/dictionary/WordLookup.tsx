import type { ReactNode } from "react";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";

type Props = {
  line: SelectedLine;
  onChooseWord: (word: ChosenWord | null) => void;
};

const WordLookup = (_props: Props): ReactNode => null;

export default WordLookup;
