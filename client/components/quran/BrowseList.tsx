import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { SURAHS } from "@/data/surahs";
import { citeAyah } from "@/domain/quran/names";
import { useQuranChoice } from "@/hooks/useQuranChoice";
import { useSetting } from "@/hooks/useSetting";
import type { Bookmark } from "@/services/quran/savedPlaces";
import type { AyahReference, Surah } from "@/types/quran";
import { EmptyState } from "../EmptyState";
import { ScreenList } from "../ScreenList";
import { Segmented } from "../Segmented";
import { BookmarkRow } from "./BookmarkRow";
import { ContinueCard } from "./ContinueCard";
import { PlaceRow } from "./PlaceRow";
import { SurahRow } from "./SurahRow";

const SECTIONS = ["surahs", "juz", "bookmarks"] as const;

type Entry = Surah | Bookmark | AyahReference;

export type Section = (typeof SECTIONS)[number];

interface BrowseListProps {
  section: Section;
  onSection(section: Section): void;
}

export function BrowseList({ section, onSection }: BrowseListProps): ReactElement {
  const { t } = useTranslation();
  const { quran } = useRuntime();
  const language = useSetting("language");
  const entries = {
    surahs: SURAHS,
    juz: quran.library.numbering.juzStarts(useQuranChoice("riwaya")),
    bookmarks: useStore(quran.bookmarks).bookmarks,
  };

  function renderEntry({ item, index }: { item: Entry; index: number }): ReactElement {
    if ("arabicName" in item) return <SurahRow surah={item} />;
    if ("createdAt" in item) return <BookmarkRow bookmark={item} />;
    const number = index + 1;
    return (
      <PlaceRow
        number={number}
        title={t("quran.juz", { number })}
        subtitle={citeAyah(item, language)}
        opens={item}
      />
    );
  }

  return (
    <ScreenList<Entry>
      data={entries[section]}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View style={styles.header}>
          <ContinueCard />
          <Segmented
            options={SECTIONS}
            value={section}
            labelOf={(option) => t(`quran.sections.${option}`)}
            onChange={onSection}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="bookmark"
          title={t("quran.bookmarks.none")}
          text={t("quran.bookmarks.noneHint")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
