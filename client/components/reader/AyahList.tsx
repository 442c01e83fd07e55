import { StackActions, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZE } from "@/constants/theme";
import { SURAHS } from "@/data/surahs";
import { surahName } from "@/domain/quran/names";
import { useAyahScroll } from "@/hooks/useAyahScroll";
import { useListening } from "@/hooks/useListening";
import { useSetting } from "@/hooks/useSetting";
import { useSurahBookmarks } from "@/hooks/useSurahBookmarks";
import { useWhileVisible } from "@/hooks/useWhileVisible";
import type { Passage } from "@/types/quran";
import { Button } from "../Button";
import { Dock } from "../Dock";
import { PlayerCard } from "../recitation/PlayerCard";
import { AyahBlock, type AyahTap } from "./AyahBlock";
import { AyahMenu } from "./AyahMenu";
import { SurahHeading } from "./SurahHeading";

interface AyahListProps {
  passage: Passage;
  fontSize: number;
  /** The list opens here, and from then on reports where it is. */
  currentAyah: number;
  onMove(ayah: number): void;
}

export function AyahList({ passage, fontSize, currentAyah, onMove }: AyahListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useSetting("language");
  const { surah } = passage;
  const bookmarks = useSurahBookmarks(surah);
  const [tap, setTap] = useState<AyahTap>();
  const [dockHeight, setDockHeight] = useState(0);
  const recited = useListening((listening) =>
    listening?.surah === surah ? listening.ayahs.first : null,
  );
  // Opened at a bookmark, say, the list stays there even if this surah is being recited.
  const [hasWandered, setHasWandered] = useState(
    recited !== null && Math.max(1, recited) !== currentAyah,
  );
  if (recited === null && hasWandered) setHasWandered(false);
  const followed = hasWandered || tap ? null : recited;

  const { listProps, scrollTo } = useAyahScroll(passage.ayahs, currentAyah, (ayah) => {
    if (!navigation.isFocused()) return;
    setHasWandered(recited !== null);
    if (ayah !== currentAyah) onMove(ayah);
  });

  useEffect(() => {
    if (followed) onMove(followed);
  }, [followed, onMove]);
  useWhileVisible(
    useCallback(() => void (followed !== null && scrollTo(followed)), [followed, scrollTo]),
  );

  return (
    <View style={styles.reader}>
      <FlashList
        {...listProps}
        testID="ayahs"
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <>
            {item.number === 1 && <SurahHeading passage={passage} fontSize={fontSize} />}
            <AyahBlock
              passage={passage}
              ayah={item}
              fontSize={fontSize}
              isBookmarked={bookmarks.has(item.number)}
              isSelected={item === tap?.ayah}
              onTap={setTap}
            />
          </>
        )}
        ListFooterComponent={
          <View style={[styles.footer, { marginBottom: dockHeight }]}>
            {surah < SURAHS.length && (
              <Button
                look="tinted"
                label={t("quran.nextSurah", { name: surahName(surah + 1, language) })}
                onPress={() =>
                  navigation.dispatch(StackActions.replace("Reader", { surah: surah + 1, ayah: 1 }))
                }
              />
            )}
          </View>
        }
      />
      <Dock fill="card" onHeight={setDockHeight}>
        {hasWandered && (
          <Button
            compact
            icon="crosshair"
            label={t("recitation.follow")}
            onPress={() => setHasWandered(false)}
            style={styles.follow}
          />
        )}
        <PlayerCard />
      </Dock>
      {tap && (
        <AyahMenu
          passage={passage}
          tap={tap}
          bookmark={bookmarks.get(tap.ayah.number)}
          onPlay={() => setHasWandered(false)}
          onClose={() => setTap(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1 },
  footer: { padding: SIZE.gutter },
  follow: { alignSelf: "center" },
});
