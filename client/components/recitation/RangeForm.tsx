import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/constants/theme";
import { withWesternDigits } from "@/domain/quran/query";
import { useTheme } from "@/hooks/useTheme";
import type { AyahRange } from "@/types/quran";
import { AppText } from "../AppText";
import { Button } from "../Button";

interface AyahFieldProps {
  label: string;
  text: string;
  min: number;
  max: number;
  onChange(text: string): void;
}

function readAyah(text: string, min: number, max: number): number | null {
  const ayah = Number(withWesternDigits(text));
  return Number.isInteger(ayah) && ayah >= min && ayah <= max ? ayah : null;
}

function AyahField({ label, text, min, max, onChange }: AyahFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isValid = readAyah(text, min, max) !== null;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallStrong">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={text}
        onChangeText={onChange}
        style={[
          styles.input,
          { color: colors.text, borderColor: isValid ? colors.control : colors.error },
        ]}
      />
      {!isValid && (
        <AppText role="alert" variant="caption" tone="error">
          {t("recitation.repeat.outOfRange", { min, max })}
        </AppText>
      )}
    </View>
  );
}

interface RangeFormProps {
  initial: AyahRange;
  ayahCount: number;
  onSubmit(range: AyahRange): void;
}

export function RangeForm({ initial, ayahCount, onSubmit }: RangeFormProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(String(initial.first));
  const [to, setTo] = useState(String(initial.last));
  const first = readAyah(from, 1, ayahCount);
  const last = readAyah(to, first ?? 1, ayahCount);
  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        <AyahField
          label={t("recitation.repeat.from")}
          text={from}
          min={1}
          max={ayahCount}
          onChange={setFrom}
        />
        <AyahField
          label={t("recitation.repeat.to")}
          text={to}
          min={first ?? 1}
          max={ayahCount}
          onChange={setTo}
        />
      </View>
      <Button
        label={t("recitation.repeat.apply")}
        disabled={!first || !last}
        onPress={() => first && last && onSubmit({ first, last })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, marginTop: SPACING.sm },
  fields: { flexDirection: "row", gap: SPACING.md },
  field: { flex: 1, gap: SPACING.xs },
  input: {
    minHeight: SIZE.input,
    fontSize: 18,
    textAlign: "center",
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
