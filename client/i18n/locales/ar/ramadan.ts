import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const ramadan: Strings<typeof pt.ramadan> = {
  countdown: "المتبقي على رمضان",
  firstFast: "أول أيام الصيام: {{date}}",
  begun: "دخل شهر رمضان",
  firstSuhoor: "ينتهي سحور الغد الساعة {{time}}.",
  mubarak: "رمضان مبارك",
  fastNumber: "اليوم {{number}} من {{total}}",
  suhoor: "نهاية السحور",
  suhoorTomorrow: "سحور الغد",
  iftar: "الإفطار",
  day: "اليوم",
  daysLeft: "الأيام المتبقية",
  toLastTen: "حتى العشر الأواخر",
  lastTen: "العشر الأواخر",
  eid: "عيد مبارك",
  eidText: "تقبّل الله صيامكم وقيامكم.",
  calendar: {
    title: "التقويم الهجري",
    upcoming: "المناسبات القادمة",
    note: "قد تتغير التواريخ القادمة بحسب رؤية الهلال.",
  },
  events: {
    newYear: "رأس السنة الهجرية",
    ashura: "عاشوراء",
    mawlid: "المولد النبوي",
    isra: "الإسراء والمعراج",
    midShaban: "النصف من شعبان",
    ramadan: "غرة رمضان",
    qadr: "السابع والعشرون من رمضان",
    eidAlFitr: "عيد الفطر",
    arafah: "يوم عرفة",
    eidAlAdha: "عيد الأضحى",
  },
  nightBefore: "تبدأ ليلته مساء اليوم السابق",
};
