import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const common: Strings<typeof pt.common> = {
  tabs: { prayer: "الصلاة", quran: "القرآن", qibla: "القبلة", adhkar: "الأذكار", more: "المزيد" },
  back: "رجوع",
  close: "إغلاق",
  cancel: "إلغاء",
  retry: "إعادة المحاولة",
  loading: "جارٍ التحميل",
  understood: "حسنًا",
  openSettings: "فتح الإعدادات",
  increase: "زيادة: {{name}}",
  decrease: "إنقاص: {{name}}",
  saveFailed: "تعذّر الحفظ. تحقّق من المساحة المتاحة في هاتفك.",
  undo: "تراجع",
  numbers: {
    group: ",",
    decimal: ".",
    megabytes: "{{value}} ميغابايت",
    gigabytes: "{{value}} غيغابايت",
  },
  crash: {
    title: "حدث خطأ ما",
    text: "لم يُحذف شيء من بياناتك. إن تكرّر ذلك فتحقّق من المساحة المتاحة في هاتفك.",
  },
  databaseSetAside: {
    title: "بياناتك المحفوظة تالفة",
    text: "تعذّرت قراءة إعداداتك وعلاماتك وموضع قراءتك. بقي الملف التالف محفوظًا في الهاتف، وبدأ التطبيق من جديد بالإعدادات الافتراضية. راجع المواقيت والتنبيهات.",
  },
};
