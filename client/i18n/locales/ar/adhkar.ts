import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const adhkar: Strings<typeof pt.adhkar> = {
  categories: {
    morning: "أذكار الصباح",
    evening: "أذكار المساء",
    afterPrayer: "بعد الصلاة",
    sleep: "أذكار النوم",
    travel: "أذكار السفر",
    everyday: "أذكار يومية",
  },
  now: "الآن",
  progress: "{{finished}} من {{total}} اليوم",
  dailyReset: "يبدأ العدّ من جديد كل يوم عند منتصف الليل.",
  transliteration: "النطق باللاتينية",
  translation: "الترجمة",
  hint: "المس البطاقة للعدّ",
  count: "عُدّ، {{said}} من {{repeat}}",
  reset: "تصفير العدّاد",
  resetAll: "تصفير كل العدّادات",
  wasReset: "تم تصفير العدّاد",
  readAll: "قراءة الكل",
  finished: "أتممت هذه الأذكار. تقبّل الله منك.",
  failed: { title: "تعذّر فتح الأذكار", text: "ما عددته ما زال محفوظًا." },
};
