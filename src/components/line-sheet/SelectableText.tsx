import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextStyle } from "react-native";

import { getTextDirection } from "@/src/domain/text/textDirection";

type Props = {
  text: string;
  style: TextStyle;
  onSelectText: (selectedText: string) => void;
};

/** Uses a TextInput with a fixed value, because a selectable Text does not report its selection. */
const SelectableText = ({ text, style, onSelectText }: Props): ReactNode => {
  // A browser's textarea does not grow with its content.
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <TextInput
      aria-label="Line text"
      value={text}
      multiline
      // A textarea has two rows by default. On phones `numberOfLines` is a maximum.
      numberOfLines={Platform.OS === "web" ? 1 : undefined}
      scrollEnabled={false}
      // Android disables selection in a read-only input, so it is editable there without a keyboard.
      readOnly={Platform.OS !== "android"}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      spellCheck={false}
      onContentSizeChange={({ nativeEvent }) =>
        setContentHeight(nativeEvent.contentSize.height)
      }
      onSelectionChange={({ nativeEvent: { selection } }) =>
        onSelectText(text.substring(selection.start, selection.end).trim())
      }
      style={[
        styles.input,
        style,
        { minHeight: contentHeight, writingDirection: getTextDirection(text) },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: { padding: 0, paddingTop: 0, outlineWidth: 0, outlineStyle: "solid" },
});

export default SelectableText;
