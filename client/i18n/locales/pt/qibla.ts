export const qibla = {
  fromMosque: "A partir da mesquita, {{city}}",
  useLocation: "Usar a minha localização",
  locating: "A obter a localização…",
  noFix: "Não foi possível obter a localização. Verifique se está ligada no telemóvel.",
  advice: {
    turnLeft: "Rode para a esquerda",
    turnRight: "Rode para a direita",
    aligned: "Na direção da qibla",
    holdFlat: "Mantenha o telemóvel na horizontal",
    calibrate: "Calibrar: mova o telemóvel em forma de 8",
  },
  heading: "A sua direção",
  bearing: "Qibla, do norte verdadeiro",
  distance: "km até à Caaba",
  fromNorth: "a partir do norte verdadeiro",
  noCompass:
    "Este telemóvel não tem bússola. Meça o ângulo a partir do norte, no sentido dos ponteiros do relógio.",
  nearPole:
    "Tão perto de um polo magnético nenhuma bússola funciona. Meça o ângulo a partir do norte.",
  atKaaba: "Está junto à Caaba. Vire-se para ela.",
  points: { north: "N", east: "E", south: "S", west: "O" },
};
