import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { citeAyahs, reciterName } from "@/domain/quran/names";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import type { Listening } from "@/stores/playerStore";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

/** The ayah and the reciter. A tap opens the reader there. */
export function NowReciting({ listening }: { listening: Listening }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const language = useSetting("language");
  const { surah, ayahs, reciter, phase } = listening;
  const reference = citeAyahs(surah, ayahs, language);
  const name = reciterName(reciter, language);
  return (
    <Touchable
      aria-label={`${reference}, ${name}`}
      onPress={() => navigation.navigate("Reader", { surah, ayah: Math.max(1, ayahs.first) })}
      style={styles.summary}
    >
      <View style={styles.words}>
        <AppText variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {reference}
        </AppText>
        <AppText
          variant="caption"
          tone="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </AppText>
      </View>
      {phase === "waiting" && <ActivityIndicator aria-hidden color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  words: { flexShrink: 1 },
});
