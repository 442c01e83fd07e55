import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const more: Strings<typeof pt.more> = {
  language: "Langue",
  theme: "Apparence",
  themeHint: "Change de couleurs pendant le Ramadan",
  themes: { light: "Clair", dark: "Sombre", system: "Système" },
  hijri: "Ajustement hégirien",
  hijriDays: "Jours",
  hijriHint:
    "Décale le calendrier Umm al-Qura. Les débuts de mois annoncés par la mosquée l’emportent toujours.",
  analytics: "Statistiques d’utilisation",
  analyticsHint: "Sans identifiant ni position",
  about: {
    title: "À propos",
    summary: "La mosquée, les crédits et les licences",
    tagline: "L’application officielle de la mosquée",
    version: "Version {{version}}",
    linkFailed: "Impossible d’ouvrir le lien.",
    quran: "Textes et polices du Coran",
    translations: "Traductions",
    sounds: "Enregistrements de l’adhan",
    other: "Autres crédits",
    adhkar: "Les adhkar suivent Hisn al-Muslim, de Sa’id ibn Ali al-Qahtani.",
    modelMade:
      "Les traductions et translittérations des adhkar, les noms portugais des sourates et les textes de l’application sont traduits par un modèle de langage, qui a aussi établi les errata d’El-Hayek.",
  },
  privacy: {
    title: "Confidentialité",
    summary: "Ce qui est conservé et envoyé",
    stored: {
      title: "Conservé sur le téléphone",
      text: "Réglages, signets, progression, compteurs, calendrier et audio téléchargé. Il n’y a pas de compte. La sauvegarde du téléphone peut inclure vos données, mais jamais l’audio.",
    },
    location: {
      title: "Position",
      text: "Seulement si vous l’autorisez, et quand l’application est ouverte. La dernière position reste hors des sauvegardes, n’est jamais envoyée et s’efface si vous retirez l’autorisation.",
    },
    requests: {
      title: "Requêtes à la mosquée",
      text: "Le calendrier et les récitations viennent du stockage de la mosquée qui, comme tout serveur, voit votre adresse IP et le fichier demandé.",
    },
    analytics: {
      title: "Statistiques",
      text: "Seulement avec votre accord\u00A0: l’ouverture de l’application, sa langue et le nom de chaque écran. Aucun identifiant, position ni historique de lecture. Les désactiver dans Plus arrête aussitôt l’envoi.",
    },
  },
};
