import { createSvg, drawCircle, drawPath, drawRect, drawStroke } from './svgShapes';

const SIZE_PX = 400;

const LOGOS = {
  print: [
    drawRect(0, 0, SIZE_PX, SIZE_PX, '#F4F1EA'),
    drawCircle(200, 150, 78, '#00A3D9', 0.85),
    drawCircle(150, 236, 78, '#E4287C', 0.85),
    drawCircle(250, 236, 78, '#FFC918', 0.85),
  ],
  mountain: [
    drawRect(0, 0, SIZE_PX, SIZE_PX, '#1F5C4A'),
    drawCircle(270, 130, 28, '#F2A541'),
    drawPath('M70 280L165 120L222 216L254 172L330 280Z', '#FFFFFF'),
  ],
  cup: [
    drawRect(0, 0, SIZE_PX, SIZE_PX, '#7A4326'),
    drawPath('M110 180H270V220a80 80 0 0 1-160 0Z', '#FFF0DC'),
    drawStroke('M270 196a32 32 0 0 1-6 62M165 105q-14 22 0 44M215 105q-14 22 0 44', '#FFF0DC', 14),
  ],
};

export type LogoName = keyof typeof LOGOS;

export function drawLogo(name: LogoName): Buffer {
  return createSvg(LOGOS[name], SIZE_PX, SIZE_PX);
}

export function drawLeafLogo(color: string): Buffer {
  const shapes = [
    drawPath('M50 50C210 60 350 120 336 260C324 356 196 368 128 300C72 240 66 140 50 50Z', color),
    drawStroke('M270 290Q310 326 366 356', color, 22),
    drawStroke('M140 140Q196 236 284 302', '#FFFFFF', 18),
  ];
  return createSvg(shapes, SIZE_PX, SIZE_PX);
}
