import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/RuntimeContext";
import { citeAyah } from "@/domain/quran/names";
import { dateIn } from "@/domain/zonedTime";
import { useInChosenRiwaya } from "@/hooks/useInChosenRiwaya";
import { useSetting } from "@/hooks/useSetting";
import { formatDate } from "@/i18n/format";
import type { Bookmark } from "@/services/quran/savedPlaces";
import { IconButton } from "../IconButton";
import { PlaceRow } from "./PlaceRow";

export function BookmarkRow({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const { phone, quran } = useRuntime();
  const timeZone = useStore(phone, (state) => state.timeZone);
  const { surah, ayah } = useInChosenRiwaya()(bookmark);
  const reference = citeAyah({ surah, ayah }, useSetting("language"));
  return (
    <PlaceRow
      number={surah}
      title={reference}
      subtitle={formatDate(t, dateIn(bookmark.createdAt, timeZone))}
      opens={{ surah, ayah }}
      button={
        <IconButton
          icon="trash-2"
          look="muted"
          label={t("quran.bookmarks.delete", { reference })}
          onPress={() => void quran.bookmarks.remove(bookmark)}
        />
      }
    />
  );
}
