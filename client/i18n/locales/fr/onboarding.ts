import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const onboarding: Strings<typeof pt.onboarding> = {
  step: "Étape {{number}} sur {{total}}",
  continue: "Continuer",
  notNow: "Pas maintenant",
  language: {
    label: "Almádena",
    title: "As-salamou alaykoum",
    text: "Les horaires de votre mosquée, le Coran et la qibla. Choisissez votre langue.",
  },
  analytics: {
    label: "Confidentialité",
    title: "Partager des statistiques\u00A0?",
    text: "Seulement la langue et les écrans ouverts, pour améliorer l’application. Jamais qui vous êtes, où vous êtes ni ce que vous lisez.",
    yes: "Oui",
    no: "Non",
  },
  notifications: {
    label: "Alertes",
    title: "L’adhan à l’heure",
    text: "Autorisez les notifications pour être prévenu au début de chaque prière.",
    allow: "Autoriser les notifications",
  },
  exactAlarms: {
    label: "Alarmes",
    title: "À la minute près",
    text: "Sans l’autorisation « Alarmes et rappels », Android peut retarder l’adhan jusqu’à une heure.",
    allow: "Autoriser les alarmes exactes",
  },
  location: {
    label: "Position",
    title: "La qibla, où que vous soyez",
    text: "Elle ne sert qu’à la qibla et aux horaires hors de la ville, et ne quitte jamais le téléphone.",
    allow: "Autoriser la position",
  },
};
