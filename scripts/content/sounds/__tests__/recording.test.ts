import { describe, expect, it } from "vitest";
import { recordingOf, silentMp3 } from "../../__tests__/fixtures";
import { buildRecording } from "../recording";
import { readWav } from "./readWav";

const MP3 = silentMp3(3);

describe("buildRecording", () => {
  it("ships the whole recording untouched", async () => {
    const { sound, files } = await buildRecording(recordingOf(MP3), MP3);
    expect(sound).toMatchObject({ file: "sounds/ours_full.mp3", durationSeconds: 3 });
    expect(files[sound.file]).toBe(MP3);
  });

  it("cuts the clip to its length, at half the rate", async () => {
    const { files } = await buildRecording(recordingOf(MP3, { start: 0.5, end: 2.5 }), MP3);
    expect(readWav(files["sounds/ours_clip.wav"])).toMatchObject({
      seconds: 2,
      sampleRate: 22_050,
    });
  });

  it("refuses a clip that runs past the end", async () => {
    await expect(buildRecording(recordingOf(MP3, { start: 0, end: 10 }), MP3)).rejects.toThrow(
      "adhan/ours.mp3 ends at 3.0 s, before its clip does.",
    );
  });

  it("refuses a file that is not an MP3", async () => {
    const text = Buffer.from("not a sound");
    await expect(buildRecording(recordingOf(text), text)).rejects.toThrow("is not an MP3 file");
  });
});
