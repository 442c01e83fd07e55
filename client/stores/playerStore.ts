import { createStore } from "zustand/vanilla";
import { citeAyahs, reciterName } from "@/domain/quran/names";
import { includesAyah, planPlaylist, surahTracks } from "@/domain/recitation/tracks";
import type { Playback, PlaybackPhase } from "@/services/recitation/playback";
import { startRecitation } from "@/services/recitation/recitation";
import { locateSurahAudio } from "@/services/recitation/surahAudio";
import type { AyahRange, AyahReference, Riwaya } from "@/types/quran";
import type { Reciter, Repeat } from "@/types/recitation";
import type { Core } from "./core";
import type { QuranStore } from "./quranStore";
import type { Store } from "./store";

export interface Listening {
  surah: number;
  /** The ayahs being recited, as `riwaya` numbers them. */
  ayahs: AyahRange;
  riwaya: Riwaya;
  reciter: Reciter;
  repeat: Repeat;
  phase: PlaybackPhase;
}

export interface PlayerStore extends Store<{ listening: Listening | null }> {
  /** From ayah 1, the basmala comes first. */
  playFrom(place: AyahReference): void;
  resume(): void;
  pause(): void;
  step(direction: "next" | "previous"): void;
  setRepeat(repeat: Repeat): void;
  close(): void;
}

/** Takes the Quran lazily: the tab bar watches the player from start-up. */
export function createPlayerStore(core: Core, quran: () => QuranStore): PlayerStore {
  const { device, mediaUrl, i18n, messages } = core;
  const store = createStore<{ listening: Listening | null }>(() => ({ listening: null }));
  const isConnected = (): boolean => core.phone.getState().isConnected;
  let playback: Playback | undefined;

  function update(changes: Partial<Listening>): void {
    store.setState(({ listening }) => ({ listening: listening && { ...listening, ...changes } }));
  }

  function release(): void {
    playback?.close();
    playback = undefined;
  }

  function close(): void {
    release();
    store.setState({ listening: null });
  }

  function start(surah: number, ayah: number, repeat: Repeat): void {
    release();
    // Subscribing the same listener again changes nothing.
    quran().subscribe(followChoices);
    const wasOpen = store.getState().listening !== null;
    const { riwaya, reciter } = quran().getState();
    const tracks = surahTracks(surah, riwaya, reciter, quran().library.numbering);
    const ayahs = { first: ayah, last: ayah };
    store.setState({ listening: { surah, ayahs, riwaya, reciter, repeat, phase: "waiting" } });

    playback = startRecitation(device.audio, planPlaylist(tracks, ayah, repeat), {
      isConnected,
      locate: () => locateSurahAudio(reciter, surah, { device, mediaUrl, isConnected }),
      describe(track) {
        const { language } = core.settings.getState();
        return {
          title: citeAyahs(surah, track.ayahs, language),
          artist: reciterName(reciter, language),
        };
      },
      onChange: (track, phase) => update({ ayahs: track.ayahs, phase }),
      onFinished: close,
      onProblem(problem, track) {
        release();
        if (track || wasOpen) update({ phase: "paused", ayahs: track?.ayahs ?? ayahs });
        else close();
        messages.show({ text: i18n.t(`recitation.problems.${problem}`), tone: "error" });
      },
    });
  }

  /** For changes that need a new queue. A paused recitation stays paused. */
  function requeue(changes: Partial<Listening>): void {
    release();
    update(changes);
    if (store.getState().listening?.phase !== "paused") resume();
  }

  /** Carries on from the same words when the reciter or the riwaya changes. */
  function followChoices(): void {
    const { listening } = store.getState();
    const { riwaya, reciter } = quran().getState();
    if (!listening || (riwaya === listening.riwaya && reciter === listening.reciter)) return;

    const { surah, repeat } = listening;
    const span = (ayah: number): AyahRange =>
      quran().library.numbering.span({ riwaya: listening.riwaya, surah, ayah }, riwaya);
    const renumber = (range: AyahRange): AyahRange =>
      range.last === 0 ? range : { first: span(range.first).first, last: span(range.last).last };

    requeue({
      riwaya,
      reciter,
      ayahs: renumber(listening.ayahs),
      repeat: repeat.mode === "range" ? { ...repeat, range: renumber(repeat.range) } : repeat,
    });
  }

  function resume(): void {
    const { listening } = store.getState();
    update({ phase: "waiting" });
    if (playback) playback.play();
    else if (listening) start(listening.surah, listening.ayahs.first, listening.repeat);
  }

  return {
    ...store,
    resume,
    close,
    playFrom: ({ surah, ayah }) => start(surah, ayah === 1 ? 0 : ayah, { mode: "off" }),
    pause() {
      update({ phase: "paused" });
      playback?.pause();
    },
    step(direction) {
      const { listening } = store.getState();
      if (!listening) return;
      const { surah, riwaya, ayahs, repeat } = listening;
      const whole = { first: 0, last: quran().library.numbering.ayahCount(surah, riwaya) };
      const bounds = repeat.mode === "range" ? repeat.range : whole;
      const wanted = direction === "next" ? ayahs.last + 1 : ayahs.first - 1;
      if (wanted > bounds.last && repeat.mode === "off") return close();
      const ayah = includesAyah(bounds, wanted) ? wanted : bounds.first;
      if (!playback?.skipToAyah(ayah)) start(surah, ayah, repeat);
    },
    setRepeat(repeat) {
      const { listening } = store.getState();
      if (!listening) return;
      const ayah = listening.ayahs.first;
      const isOutside = repeat.mode === "range" && !includesAyah(repeat.range, Math.max(1, ayah));
      const from = isOutside ? repeat.range.first : ayah;
      requeue({ repeat, ayahs: { first: from, last: from } });
    },
  };
}
