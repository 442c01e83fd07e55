import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const recitation: Strings<typeof pt.recitation> = {
  reciter: "Récitateur",
  playFromHere: "Écouter à partir d’ici",
  listen: "Écouter la récitation",
  play: "Lecture",
  pause: "Pause",
  next: "Verset suivant",
  previous: "Verset précédent",
  close: "Fermer le lecteur",
  follow: "Revenir à la récitation",
  otherRiwaya: "La récitation est en {{recited}}\u00A0; le texte est en {{shown}}.",
  repeat: {
    title: "Répéter",
    current: "Répéter\u00A0: {{mode}}",
    off: "Ne pas répéter",
    ayah: "Ce verset",
    range: "Un passage",
    surah: "La sourate",
    from: "Du verset",
    to: "Au verset",
    apply: "Répéter ce passage",
    outOfRange: "Saisissez un nombre de {{min}} à {{max}}.",
  },
  problems: {
    offline: "L’audio nécessite une connexion.",
    unavailable: "Cette récitation n’est pas disponible sur le serveur de la mosquée.",
    lowStorage: "Il n’y a pas assez d’espace sur le téléphone. Libérez-en et réessayez.",
    interrupted: "L’audio a été interrompu. Réessayez.",
  },
  downloads: {
    title: "Téléchargements",
    summary: "Pour écouter hors ligne",
    count: "{{done}} sur {{total}} sourates",
    all: "Tout télécharger",
    cancelAll: "Tout annuler",
    deleteAll: "Tout supprimer",
    confirm: "Pour réécouter hors ligne, il faudra le télécharger de nouveau.",
    delete: "Supprimer {{size}}",
    actions: {
      none: "Télécharger {{name}}",
      downloading: "Annuler le téléchargement de {{name}}",
      done: "Supprimer {{name}}",
      failed: "Retélécharger {{name}}",
    },
    waiting: "En attente",
    failed: "Incomplète",
    mayBeCleared:
      "L’audio reste hors des sauvegardes, et le système peut l’effacer si l’espace manque.",
  },
};
