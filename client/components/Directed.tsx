import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import type { Direction } from "@/types/language";

/** Gives its content a direction of its own. Text inside aligns to it without any textAlign. */
export function Directed({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  return <View style={[{ direction }, style]} {...props} />;
}
