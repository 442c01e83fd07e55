import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/contexts/RuntimeContext";
import { textToCopy } from "@/domain/quran/ayahText";
import { citeAyah } from "@/domain/quran/names";
import { useSetting } from "@/hooks/useSetting";
import type { Bookmark } from "@/services/quran/savedPlaces";
import type { Passage } from "@/types/quran";
import { PopupMenu } from "../PopupMenu";
import type { AyahTap } from "./AyahBlock";

interface AyahMenuProps {
  passage: Passage;
  tap: AyahTap;
  bookmark: Bookmark | undefined;
  onPlay(): void;
  onClose(): void;
}

export function AyahMenu({ passage, tap, bookmark, onPlay, onClose }: AyahMenuProps): ReactElement {
  const { t } = useTranslation();
  const { device, messages, player, quran } = useRuntime();
  const place = { riwaya: passage.riwaya, surah: passage.surah, ayah: tap.ayah.number };
  const reference = citeAyah(place, useSetting("language"));

  function play(): void {
    player.playFrom(place);
    onPlay();
  }

  function copy(): void {
    // The riwayat number differently, so the reference names its own.
    const text = textToCopy(
      passage,
      tap.ayah,
      `${reference} (${t(`quran.riwayat.${place.riwaya}`)})`,
    );
    device.system.copyText(text).then(
      () => messages.show({ text: t("quran.copied") }),
      () => messages.show({ text: t("quran.copyFailed"), tone: "error" }),
    );
  }

  function toggleBookmark(): void {
    void (bookmark ? quran.bookmarks.remove(bookmark) : quran.bookmarks.add(place));
  }

  return (
    <PopupMenu
      title={reference}
      y={tap.y}
      onClose={onClose}
      items={[
        { icon: "play", label: t("recitation.playFromHere"), onPress: play },
        { icon: "copy", label: t("quran.copy"), onPress: copy },
        {
          icon: "bookmark",
          label: t(bookmark ? "quran.bookmarks.remove" : "quran.bookmarks.add"),
          onPress: toggleBookmark,
        },
      ]}
    />
  );
}
