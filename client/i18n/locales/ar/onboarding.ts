import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const onboarding: Strings<typeof pt.onboarding> = {
  step: "الخطوة {{number}} من {{total}}",
  continue: "متابعة",
  notNow: "ليس الآن",
  language: {
    label: "Almádena",
    title: "السلام عليكم",
    text: "مواقيت مسجدك، والقرآن الكريم، واتجاه القبلة. اختر لغتك.",
  },
  analytics: {
    label: "الخصوصية",
    title: "مشاركة إحصاءات الاستخدام؟",
    text: "اللغة والشاشات المفتوحة فقط، لتحسين التطبيق. لا نرسل هويتك ولا مكانك ولا ما تقرأ.",
    yes: "نعم",
    no: "لا",
  },
  notifications: {
    label: "التنبيهات",
    title: "اسمع الأذان في وقته",
    text: "اسمح بالإشعارات ليصلك تنبيه عند دخول وقت كل صلاة.",
    allow: "السماح بالإشعارات",
  },
  exactAlarms: {
    label: "المنبّهات",
    title: "في الدقيقة نفسها",
    text: "من دون إذن «المنبّهات والتذكيرات» قد يؤخّر أندرويد الأذان حتى ساعة.",
    allow: "السماح بالمنبّهات الدقيقة",
  },
  location: {
    label: "الموقع",
    title: "القبلة أينما كنت",
    text: "يُستخدم للقبلة وللمواقيت خارج المدينة فقط، ولا يغادر هاتفك أبدًا.",
    allow: "السماح بالموقع",
  },
};
