import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { citeAyahs } from "@/domain/quran/names";
import { useSetting } from "@/hooks/useSetting";
import type { VerseMatch, VerseSearch } from "@/types/quran";
import { AppText } from "../AppText";
import { Directed } from "../Directed";
import { ListCard } from "../ListCard";
import { RecitedText } from "../RecitedText";
import { Touchable } from "../Touchable";

export function VerseMatchRow({
  match,
  search,
}: {
  match: VerseMatch;
  search: VerseSearch;
}): ReactElement {
  const navigation = useNavigation();
  const { surah, ayah, lastAyah, text, translatedText } = match;
  const reference = citeAyahs(surah, { first: ayah, last: lastAyah }, useSetting("language"));
  return (
    <ListCard>
      <Touchable
        aria-label={reference}
        accessibilityHint={translatedText ?? text}
        onPress={() => navigation.navigate("Reader", { surah, ayah })}
        style={styles.match}
      >
        <AppText variant="smallStrong" tone="primary">
          {reference}
        </AppText>
        <RecitedText text={text} fontFamily={search.fontFamily} fontSize={22} />
        {search.translation && (
          <Directed direction={search.translation.direction}>
            <AppText variant="small" tone="textSecondary">
              {translatedText}
            </AppText>
          </Directed>
        )}
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  match: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
