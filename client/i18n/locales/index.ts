import * as ar from "./ar";
import * as en from "./en";
import * as fr from "./fr";
import * as pt from "./pt";

export const STRINGS = { pt, en, ar, fr };
