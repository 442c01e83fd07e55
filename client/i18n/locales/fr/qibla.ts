import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const qibla: Strings<typeof pt.qibla> = {
  fromMosque: "Depuis la mosquée, {{city}}",
  useLocation: "Utiliser ma position",
  locating: "Recherche de votre position…",
  noFix: "Position introuvable. Vérifiez que la localisation est activée.",
  advice: {
    turnLeft: "Tournez à gauche",
    turnRight: "Tournez à droite",
    aligned: "Face à la qibla",
    holdFlat: "Tenez le téléphone à plat",
    calibrate: "Calibrer\u00A0: dessinez un 8 avec le téléphone",
  },
  heading: "Votre cap",
  bearing: "Qibla, depuis le nord vrai",
  distance: "km de la Kaaba",
  fromNorth: "depuis le nord vrai",
  noCompass:
    "Ce téléphone n’a pas de boussole. Mesurez l’angle depuis le nord, dans le sens horaire.",
  nearPole:
    "Aucune boussole ne fonctionne si près d’un pôle magnétique. Mesurez l’angle depuis le nord.",
  atKaaba: "Vous êtes près de la Kaaba. Tournez-vous vers elle.",
  points: { north: "N", east: "E", south: "S", west: "O" },
};
