/** Every picture is drawn on a square of this side. */
export const GRID = 64;

/** The attributes of one SVG path. Plain data, so that the icon script can draw it too. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export function solid(color: string, ...outlines: string[]): Shape {
  return { d: outlines.join(""), fill: color };
}

export function line(color: string, width: number, ...outlines: string[]): Shape {
  return { d: outlines.join(""), fill: "none", stroke: color, strokeWidth: width };
}

/** A symmetric body from its lit left half. The thin stroke hides the seam between the two. */
export function litAndShaded(lit: string, shade: string, leftHalf: string): Shape[] {
  const half = { d: leftHalf, strokeWidth: 0.6 };
  return [
    { ...half, fill: lit, stroke: lit },
    { ...half, fill: shade, stroke: shade, transform: `matrix(-1 0 0 1 ${GRID} 0)` },
  ];
}

export function circle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function sparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y} `;
  const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`];
  return `M${x} ${y - radius}${curve}${tips.join(curve)}${curve}${x} ${y - radius}Z`;
}

/** A crescent that opens towards the upper right. */
export function moon(x: number, y: number, radius: number): string {
  const upperHorn = pointAt(x, y, radius, -4).join(" ");
  const lowerHorn = pointAt(x, y, radius, 104).join(" ");
  const hollow = radius * 0.82;
  return `M${upperHorn}A${radius} ${radius} 0 1 0 ${lowerHorn}A${hollow} ${hollow} 0 1 1 ${upperHorn}Z`;
}

/** A pointed arch, as of a door or a window, centred on x. */
export function arch(x: number, top: number, width: number, bottom: number): string {
  const side = width / 2;
  const spring = top + width * 0.75;
  const shoulder = top + width * 0.28;
  return `M${x - side} ${bottom}V${spring}Q${x - side} ${shoulder} ${x} ${top}Q${x + side} ${shoulder} ${x + side} ${spring}V${bottom}Z`;
}

/** Strokes that point away from a centre, at angles in degrees clockwise from straight up. */
export function rays(x: number, y: number, from: number, to: number, angles: number[]): string {
  return angles
    .map(
      (angle) => `M${pointAt(x, y, from, angle).join(" ")}L${pointAt(x, y, to, angle).join(" ")}`,
    )
    .join("");
}

export function anglesAround(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (index * 360) / count);
}

export function pointAt(x: number, y: number, distance: number, angle: number): [number, number] {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}
