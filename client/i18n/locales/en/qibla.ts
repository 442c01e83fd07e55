import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const qibla: Strings<typeof pt.qibla> = {
  fromMosque: "From the mosque, {{city}}",
  useLocation: "Use my location",
  locating: "Finding your location…",
  noFix: "Couldn’t find your location. Check that it is switched on.",
  advice: {
    turnLeft: "Turn left",
    turnRight: "Turn right",
    aligned: "Facing the qibla",
    holdFlat: "Hold the phone flat",
    calibrate: "Calibrate: move phone in a figure 8",
  },
  heading: "Your heading",
  bearing: "Qibla, from true north",
  distance: "km to the Kaaba",
  fromNorth: "from true north",
  noCompass: "This phone has no compass. Measure the angle clockwise from north.",
  nearPole: "No compass works this close to a magnetic pole. Measure the angle from north.",
  atKaaba: "You are at the Kaaba. Turn to face it.",
  points: { north: "N", east: "E", south: "S", west: "W" },
};
