import groupBy from "lodash/groupBy";
import once from "lodash/once";

import {
  createJapaneseRules,
  type JapaneseForm,
  type JapaneseRule,
} from "./japaneseRules";
import { type LemmaCandidate, WORD_CLASSES } from "./lemmaCandidate";

const MAX_RULE_DEPTH = 8;

/** A stem is named only when no auxiliary follows it. */
const STEM_LABELS: Partial<Record<JapaneseForm, string>> = {
  continuative: "stem",
  te: "te-form",
  past: "past",
};

/** `form` is null for the word as it was written. */
type Derivation = { text: string; form: JapaneseForm | null; labels: string[] };

const getRulesByLastCharacter = once(() =>
  groupBy(createJapaneseRules(), ({ ending }) => ending.slice(-1)),
);

const listApplicableRules = ({ text, form }: Derivation): JapaneseRule[] => {
  const rules = getRulesByLastCharacter();
  return (
    (rules[text.slice(-1)] ?? [])
      .concat(rules[""])
      .filter((rule) => text.endsWith(rule.ending))
      // An irrealis stem never ends a word.
      .filter((rule) =>
        form === null ? rule.form !== "irrealis" : rule.form === form,
      )
  );
};

const reverseRule = (
  { text, form, labels }: Derivation,
  rule: JapaneseRule,
): Derivation => ({
  text: text.slice(0, text.length - rule.ending.length) + rule.baseEnding,
  form: rule.baseForm,
  labels:
    form === null
      ? [rule.label, STEM_LABELS[rule.form] ?? ""]
      : [rule.label, ...labels],
});

/** Lists the dictionary forms from which `word` could be conjugated, shortest derivation first. */
export const deinflectJapanese = (word: string): LemmaCandidate[] => {
  const candidates: LemmaCandidate[] = [];
  let derivations: Derivation[] = [{ text: word, form: null, labels: [] }];
  for (
    let depth = 0;
    depth < MAX_RULE_DEPTH && derivations.length > 0;
    depth++
  ) {
    derivations = derivations.flatMap((derivation) =>
      listApplicableRules(derivation).map((rule) =>
        reverseRule(derivation, rule),
      ),
    );
    for (const { text, form, labels } of derivations) {
      const wordClass = WORD_CLASSES.find((candidate) => candidate === form);
      if (wordClass)
        candidates.push({
          spelling: text,
          wordClass,
          inflection: labels.filter(Boolean).join(", "),
        });
    }
  }
  return candidates;
};
