/** Pictures keep these colours in every palette, so their outer edges use the middle tones. */
export const PICTURE_COLORS = {
  night: "#06382E",
  pine: "#065F46",
  emerald: "#0FA876",
  jade: "#3CD19B",
  mint: "#C4F2DE",
  bronze: "#A87A16",
  gold: "#DDAE34",
  sun: "#F7CF5C",
  amber: "#EE9B2E",
  sand: "#FBE3A0",
  cream: "#FFF6DC",
  kiswahTop: "#46525C",
  kiswah: "#252D34",
  kiswahShade: "#0E1317",
} as const;
