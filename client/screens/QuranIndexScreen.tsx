import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/IconButton";
import { NotLoaded } from "@/components/NotLoaded";
import { BrowseList, type Section } from "@/components/quran/BrowseList";
import { SearchBox } from "@/components/quran/SearchBox";
import { SearchResults } from "@/components/quran/SearchResults";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useLoaded } from "@/hooks/useLoaded";
import { useEdition } from "@/hooks/useQuranChoice";

export function QuranIndexScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { quran } = useRuntime();
  const edition = useEdition();
  const records = useLoaded(quran.load);
  const [section, setSection] = useState<Section>("surahs");
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());

  // Reads the edition's files while the user chooses. If it fails, the reader will say so.
  useEffect(() => void quran.library.openSurah(1, edition).catch(() => {}), [edition, quran]);

  function renderContent(): ReactElement {
    if (records.status !== "ready") return <NotLoaded subject="quran" loaded={records} />;
    return query === "" ? (
      <BrowseList section={section} onSection={setSection} />
    ) : (
      <SearchResults query={query} />
    );
  }

  return (
    <Screen>
      <TabHeader title={t("common.tabs.quran")}>
        <IconButton
          icon="download"
          size={40}
          label={t("recitation.downloads.title")}
          onPress={() => navigate("Downloads")}
        />
        <IconButton
          icon="sliders"
          size={40}
          label={t("quran.settings.title")}
          onPress={() => navigate("QuranSettings")}
        />
      </TabHeader>
      <SearchBox value={text} onChange={setText} />
      {renderContent()}
    </Screen>
  );
}
