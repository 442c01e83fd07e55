import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { getSurah } from "@/data/surahs";
import type { StackRoutes } from "@/types/navigation";
import { ArabicName } from "../ArabicName";
import { ListCard } from "../ListCard";
import { NumberDisc } from "../NumberDisc";
import { TitledRow } from "../TitledRow";
import { Touchable } from "../Touchable";

interface PlaceRowProps {
  number: number;
  title: string;
  subtitle: string;
  opens: StackRoutes["Reader"];
  /** Takes the place of the Arabic name. */
  button?: ReactNode;
}

export function PlaceRow({ number, title, subtitle, opens, button }: PlaceRowProps): ReactElement {
  const navigation = useNavigation();
  const arabicName = <ArabicName text={getSurah(opens.surah).arabicName} tone="primary" />;
  return (
    <ListCard>
      <Touchable
        aria-label={title}
        accessibilityHint={subtitle}
        onPress={() => navigation.navigate("Reader", opens)}
        style={styles.row}
      >
        <TitledRow
          title={title}
          subtitle={subtitle}
          leading={<NumberDisc number={number} />}
          trailing={!button && arabicName}
        />
      </Touchable>
      {button}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, paddingVertical: SPACING.md } });
