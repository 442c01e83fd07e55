import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const qibla: Strings<typeof pt.qibla> = {
  fromMosque: "من المسجد، {{city}}",
  useLocation: "استخدام موقعي",
  locating: "جارٍ تحديد موقعك…",
  noFix: "تعذّر تحديد موقعك. تأكد من تشغيل خدمة الموقع.",
  advice: {
    turnLeft: "استدر يسارًا",
    turnRight: "استدر يمينًا",
    aligned: "أنت باتجاه القبلة",
    holdFlat: "أمسك الهاتف أفقيًا",
    calibrate: "للمعايرة: حرّك الهاتف على شكل الرقم 8",
  },
  heading: "اتجاهك",
  bearing: "القبلة من الشمال الحقيقي",
  distance: "كم إلى الكعبة",
  fromNorth: "من الشمال الحقيقي",
  noCompass: "ليس في هذا الهاتف بوصلة. قِس الزاوية من الشمال باتجاه عقارب الساعة.",
  nearPole: "لا تعمل البوصلة قرب القطب المغناطيسي. قِس الزاوية من الشمال.",
  atKaaba: "أنت عند الكعبة، فاستقبلها.",
  points: { north: "شمال", east: "شرق", south: "جنوب", west: "غرب" },
};
