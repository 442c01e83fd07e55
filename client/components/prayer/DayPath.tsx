import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Polyline } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { TIMES_OF_DAY, type Times } from "@/types/prayer";

const WIDTH = 320;
const HEIGHT = 46;
const MARGIN = 12;
const SEGMENTS = 32;
const MOON = "M0-8a8 8 0 1 0 8 8a6 6 0 0 1-8-8z";

function pointAt(fraction: number): { cx: number; cy: number } {
  return {
    cx: MARGIN + fraction * (WIDTH - 2 * MARGIN),
    cy: HEIGHT - MARGIN - Math.sin(fraction * Math.PI) * (HEIGHT - 2 * MARGIN),
  };
}

function arcUpTo(fraction: number): string {
  return Array.from({ length: SEGMENTS + 1 }, (_, step) => pointAt((fraction * step) / SEGMENTS))
    .map(({ cx, cy }) => `${cx},${cy}`)
    .join(" ");
}

/** The day from Fajr to Isha, with the sun's place on it, or the moon's while the sun is down. */
export function DayPath({ times, now }: { times: Times; now: Date }): ReactElement {
  const { colors, direction } = useTheme();
  const start = times.fajr.getTime();
  const fractionAt = (time: Date): number =>
    Math.min(1, Math.max(0, (time.getTime() - start) / (times.isha.getTime() - start)));
  const marker = pointAt(fractionAt(now));
  const isSunUp = now >= times.sunrise && now < times.maghrib;
  const gold = colors.heroAccent;

  return (
    <View aria-hidden style={direction === "rtl" && styles.mirrored}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polyline
          points={arcUpTo(1)}
          fill="none"
          stroke={gold}
          strokeOpacity={0.35}
          strokeWidth={2}
        />
        <Polyline points={arcUpTo(fractionAt(now))} fill="none" stroke={gold} strokeWidth={2} />
        {TIMES_OF_DAY.map((name) => (
          <Circle
            key={name}
            {...pointAt(fractionAt(times[name]))}
            r={3.5}
            stroke={gold}
            strokeWidth={1.5}
            fill={times[name] <= now ? gold : colors.hero}
          />
        ))}
        <Circle {...marker} r={MARGIN} fill={colors.hero} />
        <Circle {...marker} r={MARGIN} fill={gold} fillOpacity={0.22} />
        {isSunUp ? (
          <Circle {...marker} r={7} fill={gold} />
        ) : (
          <Path d={MOON} fill={gold} transform={`translate(${marker.cx} ${marker.cy})`} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
