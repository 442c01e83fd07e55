import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const ramadan: Strings<typeof pt.ramadan> = {
  countdown: "Avant le Ramadan",
  firstFast: "Premier jeûne\u00A0: {{date}}",
  begun: "Le Ramadan a commencé",
  firstSuhoor: "Demain, le souhour se termine à {{time}}.",
  mubarak: "Ramadan Moubarak",
  fastNumber: "Jour {{number}} sur {{total}}",
  suhoor: "Fin du souhour",
  suhoorTomorrow: "Souhour de demain",
  iftar: "Iftar",
  day: "Jour",
  daysLeft: "Jours restants",
  toLastTen: "Avant les dix derniers",
  lastTen: "Dix derniers",
  eid: "Aïd Moubarak",
  eidText: "Qu’Allah accepte votre jeûne et vos prières.",
  calendar: {
    title: "Calendrier hégirien",
    upcoming: "À venir",
    note: "Les dates à venir peuvent changer selon l’observation de la lune.",
  },
  events: {
    newYear: "Nouvel An hégirien",
    ashura: "Achoura",
    mawlid: "Mawlid",
    isra: "Isra et Mi’raj",
    midShaban: "Mi-Chaabane",
    ramadan: "Début du Ramadan",
    qadr: "27 Ramadan",
    eidAlFitr: "Aïd al-Fitr",
    arafah: "Jour d’Arafat",
    eidAlAdha: "Aïd al-Adha",
  },
  nightBefore: "Sa nuit commence la veille au soir",
};
