import { CalculationMethod, type CalculationParameters } from "adhan";
import type { MosqueCalculation } from "@/types/mosque";
import type { Method } from "@/types/prayer";

const PUBLISHED_METHODS: Record<Exclude<Method, "mosque">, () => CalculationParameters> = {
  mwl: CalculationMethod.MuslimWorldLeague,
  isna: CalculationMethod.NorthAmerica,
  egyptian: CalculationMethod.Egyptian,
  ummAlQura: CalculationMethod.UmmAlQura,
  karachi: CalculationMethod.Karachi,
  dubai: CalculationMethod.Dubai,
  qatar: CalculationMethod.Qatar,
  kuwait: CalculationMethod.Kuwait,
  singapore: CalculationMethod.Singapore,
  turkey: CalculationMethod.Turkey,
  tehran: CalculationMethod.Tehran,
  moonsighting: CalculationMethod.MoonsightingCommittee,
};

export function parametersOf(method: Method, mosque: MosqueCalculation): CalculationParameters {
  if (method !== "mosque") return PUBLISHED_METHODS[method]();

  const parameters = CalculationMethod.Other();
  parameters.fajrAngle = mosque.fajrAngle;
  if ("angle" in mosque.isha) parameters.ishaAngle = mosque.isha.angle;
  else parameters.ishaInterval = mosque.isha.minutesAfterSunset;
  parameters.methodAdjustments = { ...parameters.methodAdjustments, ...mosque.adjustments };
  return parameters;
}
