import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "../AppText";
import { Picture } from "../pictures/Picture";
import { anglesAround, rays } from "../pictures/shapes";

const POINTS = ["north", "east", "south", "west"] as const;

function ticks(everyDegrees: number, innerRadius: number, outerRadius: number): string {
  return rays(0, 0, innerRadius, outerRadius, anglesAround(360 / everyDegrees));
}

interface DialFaceProps {
  size: number;
  bearing: number;
}

/** The card of the compass with north up, and the needle at the qibla's bearing. */
export const DialFace = memo(function DialFace({ size, bearing }: DialFaceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Svg width={size} height={size} viewBox="-150 -150 300 300">
        <Circle r={149} fill={colors.card} stroke={colors.border} />
        <Path d={ticks(5, 138, 144)} stroke={colors.control} strokeOpacity={0.6} />
        <Path
          d={ticks(30, 133, 144)}
          stroke={colors.textSecondary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle r={56} fill={colors.primaryTint} stroke={colors.gold} strokeOpacity={0.5} />
        <G transform={`rotate(${bearing})`}>
          <Path d="M0-64L10 0H-10z" fill={colors.primary} />
          <Path d="M0 34L10 0H-10z" fill={colors.control} fillOpacity={0.5} />
        </G>
        <Circle r={10} fill={colors.card} stroke={colors.gold} strokeWidth={4} />
      </Svg>
      {POINTS.map((point, quarter) => (
        <View
          key={point}
          style={[
            styles.spoke,
            { paddingTop: size * 0.06, transform: [{ rotate: `${quarter * 90}deg` }] },
          ]}
        >
          <AppText
            variant="bodyStrong"
            tone={point === "north" ? "goldText" : "textSecondary"}
            allowFontScaling={false}
          >
            {t(`qibla.points.${point}`)}
          </AppText>
        </View>
      ))}
      <View
        testID="qibla-needle"
        style={[
          styles.spoke,
          { paddingTop: size * 0.13, transform: [{ rotate: `${bearing}deg` }] },
        ]}
      >
        <Picture name="kaaba" size={size * 0.16} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  spoke: { position: "absolute", inset: 0, alignItems: "center" },
});
