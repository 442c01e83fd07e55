export { common } from "./common";
export { dates } from "./dates";
export { more } from "./more";
export { onboarding } from "./onboarding";
export { prayer } from "./prayer";
export { ramadan } from "./ramadan";
