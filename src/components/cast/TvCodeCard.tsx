import { type ReactNode, type Ref, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";

import { pairingCodeSchema } from "@/src/data/castSignalling";
import { useAppContext } from "@/src/hooks/useAppContext";
import { RADII, SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import TextField from "../ui/TextField";
import TitledGroup from "../ui/TitledGroup";

/** Allows a separator after each letter. */
const MAX_INPUT_LENGTH = 12;

type Props = {
  inputRef: Ref<TextInput>;
  /** The listed TV that the learner chose. */
  tvName: string | null;
  refusal: string | null;
  disabled: boolean;
  onEdit: () => void;
  onConnect: (code: string) => void;
};

const TvCodeCard = ({
  inputRef,
  tvName,
  refusal,
  disabled,
  onEdit,
  onConnect,
}: Props): ReactNode => {
  const palette = usePalette();
  const { receiverUrl } = useAppContext().services.caster;
  const [code, setCode] = useState("");
  const [inputError, setInputError] = useState<string | null>(null);

  const handleChange = (text: string): void => {
    setCode(text);
    setInputError(null);
    onEdit();
  };

  const submitCode = (): void => {
    const result = pairingCodeSchema.safeParse(code);
    if (!result.success) return setInputError(result.error.issues[0].message);
    Keyboard.dismiss();
    onConnect(result.data);
  };

  return (
    <TitledGroup title="Any TV with a browser">
      <Card isPadded style={styles.card}>
        <AppText>
          Open this address on the TV to get both subtitle tracks and every line
          control.
        </AppText>
        <View style={[styles.address, { backgroundColor: palette.brandMuted }]}>
          <AppText
            selectable
            maxFontSizeMultiplier={1.4}
            variant="title"
            color="brand"
            style={styles.centered}
          >
            {receiverUrl.replace(/^https:\/\//, "")}
          </AppText>
        </View>
        <AppText aria-live="polite">
          Then enter the code that {tvName ?? "it"} shows.
        </AppText>
        <TextField
          ref={inputRef}
          label="TV code"
          value={code}
          error={inputError ?? refusal}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          maxLength={MAX_INPUT_LENGTH}
          readOnly={disabled}
          onChangeText={handleChange}
          onSubmitEditing={submitCode}
          style={[styles.code, styles.centered]}
        />
        <Button
          label="Connect"
          icon="cast"
          disabled={disabled}
          onPress={submitCode}
        />
      </Card>
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  address: { padding: SPACING.md, borderRadius: RADII.card },
  centered: { textAlign: "center" },
  code: {
    fontSize: TYPOGRAPHY.heading.fontSize,
    fontWeight: "700",
    letterSpacing: 6,
  },
});

export default TvCodeCard;
