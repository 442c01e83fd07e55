import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const common: Strings<typeof pt.common> = {
  tabs: { prayer: "Prière", quran: "Coran", qibla: "Qibla", adhkar: "Adhkar", more: "Plus" },
  back: "Retour",
  close: "Fermer",
  cancel: "Annuler",
  retry: "Réessayer",
  loading: "Chargement",
  understood: "Compris",
  openSettings: "Ouvrir les réglages",
  increase: "Augmenter\u00A0: {{name}}",
  decrease: "Diminuer\u00A0: {{name}}",
  saveFailed: "Enregistrement impossible. Vérifiez l’espace libre du téléphone.",
  undo: "Annuler",
  numbers: { group: "\u00A0", decimal: ",", megabytes: "{{value}} Mo", gigabytes: "{{value}} Go" },
  crash: {
    title: "Une erreur est survenue",
    text: "Aucune de vos données n’a été supprimée. Si cela se reproduit, vérifiez l’espace libre du téléphone.",
  },
  databaseSetAside: {
    title: "Vos données étaient endommagées",
    text: "Vos réglages, signets et progression n’ont pas pu être lus. Le fichier endommagé reste sur le téléphone et l’application a repris ses réglages par défaut. Vérifiez vos horaires et vos alertes.",
  },
};
