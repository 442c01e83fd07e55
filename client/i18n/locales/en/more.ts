import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const more: Strings<typeof pt.more> = {
  language: "Language",
  theme: "Appearance",
  themeHint: "Changes colour in Ramadan",
  themes: { light: "Light", dark: "Dark", system: "System" },
  hijri: "Hijri adjustment",
  hijriDays: "Days",
  hijriHint: "Shifts the Umm al-Qura calendar. Month starts that the mosque announces always win.",
  analytics: "Usage statistics",
  analyticsHint: "No identifiers and no location",
  about: {
    title: "About",
    summary: "The mosque, credits and licences",
    tagline: "The mosque’s official app",
    version: "Version {{version}}",
    linkFailed: "Couldn’t open the link.",
    quran: "Quran texts and fonts",
    translations: "Translations",
    sounds: "Adhan recordings",
    other: "Other credits",
    adhkar: "The adhkar follow Hisn al-Muslim, by Sa’id ibn Ali al-Qahtani.",
    modelMade:
      "The adhkar’s translations and transliterations, the Portuguese surah names and the app’s own text are model-translated. The El-Hayek errata are model-made.",
  },
  privacy: {
    title: "Privacy",
    summary: "What is stored and sent",
    stored: {
      title: "Stored on your phone",
      text: "Settings, bookmarks, reading progress, counts, the calendar and downloaded audio. There is no account. Your phone’s own backup may include your records, but never the audio.",
    },
    location: {
      title: "Location",
      text: "Only if you allow it, and only while the app is open. The last position stays out of backups, is never sent, and is deleted if you withdraw the permission.",
    },
    requests: {
      title: "Requests to the mosque",
      text: "The calendar and recitations come from the mosque’s storage, which, like any server, sees your IP address and the file asked for.",
    },
    analytics: {
      title: "Statistics",
      text: "Only with your consent: that the app was opened, its language and the name of each screen. No identifier, location or reading history. Switching it off in More stops sending at once.",
    },
  },
};
