export const MP3_SIGNATURE_LENGTH = 3;

/** An MP3 opens with an ID3 tag or a frame's eleven sync bits. An error page does neither. */
export function looksLikeMp3(start: Uint8Array): boolean {
  const [first = 0, second = 0, third = 0] = start;
  return String.fromCharCode(first, second, third) === "ID3" || (first === 0xff && second >= 0xe0);
}
