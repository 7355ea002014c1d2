import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { RADII, SPACING } from "@/src/theme/metrics";
import { TYPOGRAPHY } from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";

type Props = TextInputProps & {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
};

const TextField = ({
  label,
  error,
  style,
  ...inputProps
}: Props): ReactNode => {
  const palette = usePalette();
  const colors = {
    color: palette.textPrimary,
    backgroundColor: palette.surface,
    borderColor: error ? palette.danger : palette.outline,
  };
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textSecondary}
        style={[styles.input, colors, style]}
        {...inputProps}
      />
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="danger"
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});

export default TextField;
