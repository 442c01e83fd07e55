import { vi } from "vitest";
import type { Riwaya } from "@/types/quran";
import { createFakePhone } from "../fakes/fakePhone";
import { startInEnglish } from "./startOn";

/** Needs fake timers. */
export async function startListener(phone = createFakePhone(), riwaya: Riwaya = "hafs") {
  const runtime = await startInEnglish(phone);
  runtime.quran.choose({ riwaya });

  /** Lets so many files play, and names all that have been heard. */
  async function hear(files: number): Promise<string[]> {
    await vi.advanceTimersByTimeAsync(0);
    for (let played = 0; played < files; played++) {
      phone.audio.finishTrack();
      await vi.advanceTimersByTimeAsync(0);
    }
    return phone.audio.heard.map((uri) => uri.slice(-10, -4));
  }

  return {
    phone,
    runtime,
    player: runtime.player,
    hear,
    listening: () => runtime.player.getState().listening,
  };
}
