import { MPEGDecoder, type MPEGDecodedAudio } from "mpg123-decoder";
import type { Sound } from "@/types/catalog";
import { toCredit } from "../credits";
import type { RecordingEntry } from "../manifest";
import type { Part } from "../output";
import { fade, halveRate, mixToMono } from "./samples";
import { encodeWav } from "./wav";

/** Enough for a voice on a phone's speaker. */
const LOWEST_CLIP_RATE = 22_050;

export interface SoundPart extends Part {
  sound: Sound;
}

export async function buildRecording(entry: RecordingEntry, mp3: Buffer): Promise<SoundPart> {
  const { id, title, fajrOnly, clip, source } = entry;
  const audio = await decode(mp3);
  if (audio.samplesDecoded === 0) throw new Error(`${source.file} is not an MP3 file.`);
  const seconds = audio.samplesDecoded / audio.sampleRate;
  if (clip.end > seconds) {
    throw new Error(`${source.file} ends at ${seconds.toFixed(1)} s, before its clip does.`);
  }

  // Android ignores a resource's extension, so the two base names differ.
  const file = `sounds/${id}_full.mp3`;
  const clipFile = `sounds/${id}_clip.wav`;
  return {
    sound: { id, title, durationSeconds: Math.round(seconds), fajrOnly, file, clipFile },
    files: { [file]: mp3, [clipFile]: cutClip(audio, clip) },
    credits: [toCredit("recording", title, source)],
  };
}

async function decode(mp3: Buffer): Promise<MPEGDecodedAudio> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  try {
    return decoder.decode(mp3);
  } finally {
    decoder.free();
  }
}

function cutClip(
  { channelData, sampleRate }: MPEGDecodedAudio,
  clip: RecordingEntry["clip"],
): Buffer {
  const mono = mixToMono(
    channelData.map((channel) => channel.subarray(clip.start * sampleRate, clip.end * sampleRate)),
  );
  const canHalve = sampleRate / 2 >= LOWEST_CLIP_RATE;
  const rate = canHalve ? sampleRate / 2 : sampleRate;
  return encodeWav(fade(canHalve ? halveRate(mono) : mono, rate), rate);
}
