import { createContext } from "react";
import { PALETTES, type Palette } from "@/constants/theme";
import type { Direction } from "@/types/language";

export interface Theme {
  colors: Palette;
  direction: Direction;
}

export const ThemeContext = createContext<Theme>({ colors: PALETTES.light, direction: "ltr" });
