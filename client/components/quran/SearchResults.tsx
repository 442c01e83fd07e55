import { useCallback, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { findSurahs, type SurahMatch } from "@/domain/quran/findSurahs";
import { useLoaded } from "@/hooks/useLoaded";
import { useEdition } from "@/hooks/useQuranChoice";
import type { VerseMatch } from "@/types/quran";
import { Banner } from "../Banner";
import { EmptyState } from "../EmptyState";
import { NotLoaded } from "../NotLoaded";
import { ScreenList } from "../ScreenList";
import { SurahRow } from "./SurahRow";
import { VerseMatchRow } from "./VerseMatchRow";

/** Surahs and references first, then verses. */
export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime().quran;
  const edition = useEdition();
  const surahs = useMemo(
    () => findSurahs(query, (surah) => library.numbering.ayahCount(surah, edition.riwaya)),
    [edition, library, query],
  );
  const loaded = useLoaded(
    useCallback(() => library.search(query, edition), [edition, library, query]),
  );
  const search = loaded.status === "ready" ? loaded.value : null;
  const results = [...surahs, ...(search?.matches ?? [])];

  function renderResult({ item }: { item: SurahMatch | VerseMatch }): ReactElement | null {
    if ("text" in item) return search && <VerseMatchRow match={item} search={search} />;
    return <SurahRow surah={item.surah} ayah={item.ayah ?? undefined} />;
  }

  function renderFooter(): ReactElement | null {
    if (!search) return <NotLoaded subject="quran" loaded={loaded} />;
    if (search.hasMore) return <Banner icon="info" text={t("quran.search.more")} />;
    if (results.length > 0) return null;
    return (
      <EmptyState icon="search" title={t("quran.search.none")} text={t("quran.search.noneHint")} />
    );
  }

  return (
    <ScreenList
      key={query}
      data={results}
      renderItem={renderResult}
      getItemType={(item) => ("text" in item ? "verse" : "surah")}
      ListFooterComponent={renderFooter()}
    />
  );
}
