import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DRAWINGS } from "./drawings";
import { GRID } from "./shapes";

export type PictureName = keyof typeof DRAWINGS;

interface PictureProps {
  name: PictureName;
  size: number;
}

/** A square ornament. The text beside it carries the meaning, so screen readers skip it. */
export const Picture = memo(function Picture({ name, size }: PictureProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${GRID} ${GRID}`}>
        {DRAWINGS[name].map((shape, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
});
