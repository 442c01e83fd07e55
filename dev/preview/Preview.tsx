import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { App } from "@/App";
import { directionOf } from "@/i18n/languages";
import type { Runtime } from "@/stores/runtime";
import { DeliveredAlert } from "./DeliveredAlert";
import { Panel } from "./Panel";
import type { PreviewPhone } from "./previewPhone";
import "./preview.css";

export interface PreviewProps {
  phone: PreviewPhone;
  runtime: Runtime;
  start(): Promise<Runtime>;
}

export function Preview({ phone, runtime, start }: PreviewProps): ReactElement {
  const lang = useStore(runtime.settings, ({ language }) => language);
  // In a browser, start and end flip only under these props, which a phone doesn't have.
  const locale = { dir: directionOf(lang), lang };
  return (
    <>
      <View {...locale} style={styles.phone}>
        <App start={start} />
      </View>
      <DeliveredAlert phone={phone} />
      <Panel phone={phone} runtime={runtime} />
    </>
  );
}

const styles = StyleSheet.create({ phone: { flex: 1 } });
