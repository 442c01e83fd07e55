import { registerRootComponent } from "expo";
import { MOSQUE } from "@/constants/mosque";
import { startRuntime } from "@/stores/runtime";
import { readAddress, settingsIn } from "./address";
import { Preview, type PreviewProps } from "./Preview";
import { createPreviewPhone } from "./previewPhone";

async function startPreview(mediaUrl: string): Promise<PreviewProps> {
  const address = readAddress(location.search);
  const phone = await createPreviewPhone(address, mediaUrl);
  const runtime = await startRuntime(phone, {
    mosque: { ...MOSQUE, analyticsUrl: `${mediaUrl}/analytics` },
    mediaUrl,
  });
  await runtime.settings.update(settingsIn(address));
  return { phone, runtime, start: async () => runtime };
}

export function launchPreview(mediaUrl: string): void {
  startPreview(mediaUrl).then(
    (started) => registerRootComponent(() => <Preview {...started} />),
    (error: unknown) => {
      document.body.innerText = `The preview can't start. It runs in one tab at a time.\n\n${error}`;
    },
  );
}
