import { describe, expect, it } from "vitest";
import { encodeWav } from "../wav";
import { readWav } from "./readWav";

describe("encodeWav", () => {
  it("writes the same bytes as Python's wave module", () => {
    expect(encodeWav(Float32Array.of(0, 1, -1), 22_050).toString("hex")).toBe(
      "524946462a00000057415645666d742010000000010001002256000044ac00000200100064617461060000000000ff7f0180",
    );
  });

  it("clips a sample that is too loud", () => {
    expect(readWav(encodeWav(Float32Array.of(1.5, -2), 8000)).samples).toEqual([32767, -32767]);
  });
});
