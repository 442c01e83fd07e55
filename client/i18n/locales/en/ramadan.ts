import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const ramadan: Strings<typeof pt.ramadan> = {
  countdown: "Until Ramadan",
  firstFast: "First fast: {{date}}",
  begun: "Ramadan has begun",
  firstSuhoor: "Tomorrow’s suhoor ends at {{time}}.",
  mubarak: "Ramadan Mubarak",
  fastNumber: "Day {{number}} of {{total}}",
  suhoor: "Suhoor ends",
  suhoorTomorrow: "Tomorrow’s suhoor",
  iftar: "Iftar",
  day: "Day",
  daysLeft: "Days left",
  toLastTen: "To the last ten",
  lastTen: "Last ten",
  eid: "Eid Mubarak",
  eidText: "May Allah accept your fasting and your prayers.",
  calendar: {
    title: "Hijri calendar",
    upcoming: "Coming up",
    note: "Future dates may change with the sighting of the moon.",
  },
  events: {
    newYear: "Islamic New Year",
    ashura: "Ashura",
    mawlid: "Mawlid",
    isra: "Isra and Mi’raj",
    midShaban: "Mid-Sha’ban",
    ramadan: "Start of Ramadan",
    qadr: "27th of Ramadan",
    eidAlFitr: "Eid al-Fitr",
    arafah: "Day of Arafah",
    eidAlAdha: "Eid al-Adha",
  },
  nightBefore: "Its night begins the evening before",
};
