import { expect, jest, test } from "@jest/globals";
import { createAudioPlaylist } from "expo-audio";
import { openQueue } from "../audio";

jest.mock("expo-audio", () => ({ createAudioPlaylist: jest.fn() }));

function open() {
  const playlist = {
    currentIndex: 1,
    trackCount: 3,
    addListener: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  };
  jest.mocked(createAudioPlaylist).mockReturnValue(playlist as never);
  const phases: string[] = [];
  const queue = openQueue({
    uris: ["a", "b", "c"],
    loops: false,
    onStatus: ({ phase }) => phases.push(phase),
  });
  const listener = playlist.addListener.mock.calls[0][1] as (status: object) => void;
  const emit = (status: object) =>
    listener({ currentIndex: 1, trackCount: 3, currentTime: 0, ...status });
  return { playlist, queue, phases, emit };
}

test.each([
  [{ playing: true, isLoaded: true }, "playing"],
  [{ playing: false, isLoaded: true }, "paused"],
  [{ playing: true, isBuffering: true }, "waiting"],
  [{ playing: true, isBuffering: true, currentTime: 1 }, "waiting"],
  [{ didJustFinish: true }, "finished"],
  [{ error: { code: 2001 } }, "failed"],
])("the status %j is %s", (status, phase) => {
  const { emit, phases } = open();
  emit(status);
  expect(phases).toEqual([phase]);
});

test("a status from before a skip is ignored", () => {
  const { emit, phases } = open();
  emit({ currentIndex: 0, playing: true });
  expect(phases).toEqual([]);
});

test("the lock screen is claimed once, and then only updated", () => {
  const { playlist, queue } = open();
  for (const title of ["1:1", "1:2"]) queue.showOnLockScreen({ title, artist: "" });
  expect(playlist.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(playlist.updateLockScreenMetadata).toHaveBeenCalledWith({ title: "1:2", artist: "" });
});

test("a position that moves on under the buffering flag is playing", () => {
  const { emit, phases } = open();
  for (const currentTime of [0, 0.5]) emit({ playing: true, isBuffering: true, currentTime });
  expect(phases).toEqual(["waiting", "playing"]);
});
