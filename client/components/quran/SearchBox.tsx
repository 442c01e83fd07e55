import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Row";

const MAX_QUERY_LENGTH = 200;

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  // Unlike Text, an input ignores the direction around it, and its sides are the physical ones.
  const textAlign = direction === "rtl" ? "right" : "left";
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: isFocused ? colors.primary : colors.border },
      ]}
    >
      <Icon name="search" size={18} tone="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t("quran.search.label")}
        placeholder={t("quran.search.placeholder")}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text, textAlign }]}
      />
      {value !== "" && (
        <IconButton
          icon="x"
          look="muted"
          label={t("quran.search.clear")}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: SIZE.gutter,
    marginBottom: SPACING.sm,
    paddingStart: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
