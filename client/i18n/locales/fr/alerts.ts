import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const alerts: Strings<typeof pt.alerts> = {
  title: "Notifications",
  summary: "Adhan, sons et rappels",
  prayers: "Alertes de prière",
  prayersHint: "Au début de chaque prière",
  audio: "Avec son",
  soundOf: "Son pour {{name}}",
  silent: "Sans son",
  preview: "Écouter\u00A0: {{name}}",
  stopPreview: "Arrêter\u00A0: {{name}}",
  previewFailed: "Impossible de lire ce son.",
  iosClip:
    "Sur iPhone, l’alerte ne joue que le début de l’adhan\u00A0: le système la limite à 30 secondes.",
  reminder: "Rappel avant la prière",
  reminderHint: "Une simple tonalité, jamais l’adhan",
  reminderOff: "Non",
  permissionMissing: "Les notifications sont désactivées\u00A0: l’adhan ne retentira pas.",
  exactMissing: "Sans alarmes exactes, l’adhan peut avoir jusqu’à une heure de retard.",
  failed: "Impossible de programmer toutes les alertes.",
  check: {
    title: "Vérification des alertes",
    fine: "Tout est prêt",
    attention: "Un point est à corriger",
    notifications: "Autorisation des notifications",
    exactAlarms: "Alarmes exactes",
    batteryExempt: "Optimisation de la batterie",
    allowed: "Autorisé",
    notAllowed: "Non autorisé",
    exempt: "L’application est exemptée",
    notExempt: "L’application n’est pas exemptée",
    fix: "Corriger",
    open: "Ouvrir",
    next: "Prochaine alerte",
    until: "Dernière alerte programmée",
    none: "Aucune programmée",
    sendTest: "Envoyer une alerte de test",
    testSent:
      "L’alerte de test retentit dans {{seconds}} secondes. Vous pouvez verrouiller le téléphone.",
  },
  channels: { plain: "Rappels", silent: "Prières sans son" },
  texts: {
    adhan: { title: "{{name}} · {{time}}", body: "C’est l’heure de la prière · {{place}}" },
    reminder: { title: "{{name}} dans {{minutes}} min", body: "Commence à {{time}} · {{place}}" },
    closing: {
      title: "Ouvrez Almádena pour garder vos alertes",
      body: "La dernière programmée est {{name}}\u00A0: {{date}} à {{time}} · {{place}}",
    },
    test: {
      title: "Alerte de test",
      body: "Ce n’est pas encore l’heure de la prière. {{name}} est à {{time}} · {{place}}",
    },
  },
};
