import { range } from 'es-toolkit';

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 800;

/** Returns a reproducible value from 0 to 1 for `seed`. */
export function getNoise(seed: number): number {
  return Math.abs((Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1);
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join('');
}

export function drawPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function transformShapes(transform: string, shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Fills the canvas from `top` to `bottom` with a vertical gradient through `colors`. */
export function drawGradient(colors: string[], top = 0, bottom = CANVAS_HEIGHT): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="g${top}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + drawRect(0, top, CANVAS_WIDTH, bottom - top, `url(#g${top})`);
}

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  return repeatShape(4, (index) =>
    drawCircle(x, y, radius * (1 + index * 0.55), color, index === 0 ? 1 : 0.13),
  );
}

export function drawMountains(baseY: number, height: number, fill: string): string {
  const points = repeatShape(13, (index) => {
    const noise = getNoise(index + baseY);
    return `L${index * 110 - 60 + noise * 50} ${baseY - height * (noise * 0.55 + (index % 2) * 0.45)}`;
  });
  return drawPath(`M-60 800${points}V800Z`, fill);
}

export function drawHills(baseY: number, height: number, fill: string): string {
  return drawPath(
    `M0 800V${baseY}Q300 ${baseY - height} 620 ${baseY}T1200 ${baseY - height / 3}V800Z`,
    fill,
  );
}

export function drawPine(x: number, y: number, scale: number, fill: string): string {
  return transformShapes(`translate(${x} ${y}) scale(${scale})`, [
    drawPath('M0-120 22-78H12L34-44H20L44-12H5V6H-5V-12H-44L-20-44H-34L-12-78H-22Z', fill),
  ]);
}

export function drawForest(baseY: number, scale: number, fill: string): string {
  return repeatShape(Math.ceil(24 / scale), (index) =>
    drawPine(index * 54 * scale, baseY, scale * (0.75 + getNoise(index + baseY) * 0.6), fill),
  );
}

export function drawCloud(x: number, y: number, scale: number): string {
  return transformShapes(`translate(${x} ${y}) scale(${scale})`, [
    drawPath(
      'M0 0a26 26 0 0 1 22-44a44 44 0 0 1 82-12a32 32 0 0 1 44 22a18 18 0 0 1 2 34Z',
      '#FFFFFF',
      0.85,
    ),
  ]);
}

export function drawBirds(x: number, y: number, color: string): string {
  return repeatShape(4, (index) =>
    drawStroke(`M${x + index * 52} ${y + getNoise(index) * 70}q9-11 17 0q8-11 17 0`, color, 3.5),
  );
}

export function drawStars(maxY: number): string {
  return repeatShape(110, (index) =>
    drawCircle(
      getNoise(index) * CANVAS_WIDTH,
      getNoise(index + 200) * maxY,
      1 + getNoise(index + 400) * 1.8,
      '#FFFFFF',
      0.8,
    ),
  );
}

export function createSvg(shapes: string[], width = CANVAS_WIDTH, height = CANVAS_HEIGHT): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`,
  );
}
