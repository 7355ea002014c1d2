import type { ReactNode } from "react";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import { getUserMessage } from "@/src/domain/errors";
import {
  describeLanguage,
  getPrimarySubtag,
} from "@/src/domain/text/languages";
import type { LinePreparation } from "@/src/hooks/dictionary/usePreparedLine";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";

import Banner from "../ui/Banner";

type Props = { preparation: LinePreparation; language: string };

const describeDictionary = (language: string): string =>
  language === UNDETERMINED_LANGUAGE
    ? "dictionary"
    : `${describeLanguage(getPrimarySubtag(language)).name} dictionary`;

/** Explains why the words of a line cannot be looked up. */
const LookupNotice = ({ preparation, language }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const openDictionaries = (): void => navigation.navigate("Dictionaries");

  switch (preparation.status) {
    case "noDictionary":
      return (
        <Banner
          severity="info"
          icon="menu-book"
          message={`Look up these words with a free ${describeDictionary(language)}.`}
          action={{ label: "Get one", onPress: openDictionaries }}
        />
      );
    case "failed":
      return (
        <Banner
          severity="error"
          message={getUserMessage(preparation.error)}
          action={{ label: "Dictionaries", onPress: openDictionaries }}
        />
      );
    case "tooLong":
      return (
        <Banner
          severity="info"
          message="This line is too long to look up its words."
        />
      );
    default:
      return null;
  }
};

export default LookupNotice;
