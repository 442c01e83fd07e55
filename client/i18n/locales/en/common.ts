import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const common: Strings<typeof pt.common> = {
  tabs: { prayer: "Prayer", quran: "Quran", qibla: "Qibla", adhkar: "Adhkar", more: "More" },
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  retry: "Try again",
  loading: "Loading",
  understood: "Understood",
  openSettings: "Open settings",
  increase: "Increase: {{name}}",
  decrease: "Decrease: {{name}}",
  saveFailed: "Couldn’t save. Check the free space on your phone.",
  undo: "Undo",
  numbers: { group: ",", decimal: ".", megabytes: "{{value}} MB", gigabytes: "{{value}} GB" },
  crash: {
    title: "Something went wrong",
    text: "None of your data was deleted. If it happens again, check the free space on your phone.",
  },
  databaseSetAside: {
    title: "Your saved data was damaged",
    text: "Your settings, bookmarks and progress couldn’t be read. The damaged file is kept on the phone, and the app has started again with its defaults. Please check your times and alerts.",
  },
};
