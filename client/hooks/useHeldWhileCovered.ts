import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** The value as it was when another screen covered this one. */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
