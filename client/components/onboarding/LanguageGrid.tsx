import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { LANGUAGES } from "@/types/language";
import { ChoiceRow } from "../ChoiceRow";

const COLUMN_WIDTH = 130;

export function LanguageGrid(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { settings } = useRuntime();
  const chosen = useSetting("language");
  return (
    <View role="radiogroup" style={styles.grid}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isChosen={language === chosen}
          onChoose={() => void settings.update({ language })}
          style={[
            styles.choice,
            {
              flexBasis: COLUMN_WIDTH * fontScale,
              borderColor: language === chosen ? colors.primary : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginBottom: SPACING.sm },
  choice: { flexGrow: 1, paddingEnd: 0, borderWidth: 1 },
});
