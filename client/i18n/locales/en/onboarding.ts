import type { Strings } from "../../strings";
import type * as pt from "../pt";

export const onboarding: Strings<typeof pt.onboarding> = {
  step: "Step {{number}} of {{total}}",
  continue: "Continue",
  notNow: "Not now",
  language: {
    label: "Almádena",
    title: "As-salamu alaykum",
    text: "Your mosque’s prayer times, the Quran and the qibla. Choose your language.",
  },
  analytics: {
    label: "Privacy",
    title: "Share usage statistics?",
    text: "Only your language and the screens opened, to improve the app. Never who you are, where you are or what you read.",
    yes: "Yes",
    no: "No",
  },
  notifications: {
    label: "Alerts",
    title: "Hear the adhan on time",
    text: "Allow notifications to be told when each prayer begins.",
    allow: "Allow notifications",
  },
  exactAlarms: {
    label: "Alarms",
    title: "On the minute",
    text: "Without the “Alarms & reminders” permission, Android may delay the adhan by up to an hour.",
    allow: "Allow exact alarms",
  },
  location: {
    label: "Location",
    title: "The qibla, wherever you are",
    text: "Used only for the qibla and for times outside the city. It never leaves your phone.",
    allow: "Allow location",
  },
};
