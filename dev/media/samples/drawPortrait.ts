import { createSvg, drawCircle, drawPath, drawRect, drawStroke } from './svgShapes';

const SIZE_PX = 400;
const BACKGROUNDS = ['#CFE3FA', '#FDE1C4', '#CDEEDF', '#FAD3E2', '#DDD7FA', '#FFF0B8', '#C9ECF2'];
const SKIN_TONES = ['#F6CFB0', '#8D5A3B', '#E3AC83', '#BE8457', '#6B4330'];
const HAIR_COLORS = ['#2B2230', '#1A1620', '#A5502B', '#4A2F25', '#D9D5DE', '#3A2A26'];
const SHIRT_COLORS = ['#492ED1', '#2A9D8F', '#D6335C', '#27306B', '#F2A541', '#3C84D6'];
/** The hair behind the head, then the hair in front of it. */
const HAIRSTYLES = [
  [
    'M104 180a96 104 0 0 1 192 0V320H104Z',
    'M118 184C110 70 290 70 282 184Q222 166 196 124Q170 166 118 184Z',
  ],
  ['', 'M120 180C96 56 304 56 280 180L262 136Q200 146 138 136Z'],
  ['M200 34a38 38 0 1 0 1 0Z', 'M118 186C104 62 296 62 282 186Q262 132 200 128Q138 132 118 186Z'],
  ['M200 52a108 102 0 1 0 1 0Z', 'M122 170C120 74 280 74 278 170Q240 122 170 146Q140 150 122 170Z'],
];

/** Draws an invented person as SVG. `variant` selects the colours and the hairstyle. */
export function drawPortrait(variant: number): Buffer {
  const selectColor = (colors: string[]): string => colors[variant % colors.length] ?? 'none';
  const [backHair = '', frontHair = ''] = HAIRSTYLES[variant % HAIRSTYLES.length] ?? [];
  const skin = selectColor(SKIN_TONES);
  const hair = selectColor(HAIR_COLORS);
  const shapes = [
    drawRect(0, 0, SIZE_PX, SIZE_PX, selectColor(BACKGROUNDS)),
    drawPath(backHair, hair),
    drawPath('M56 400C60 280 340 280 344 400Z', selectColor(SHIRT_COLORS)),
    drawRect(170, 240, 60, 100, skin, 30),
    drawPath('M170 270H230V288Q200 304 170 288Z', '#000000', 0.12),
    ...[124, 276].map((x) => drawCircle(x, 200, 15, skin)),
    drawRect(126, 104, 148, 180, skin, 74),
    drawPath(frontHair, hair),
    ...[170, 230].map((x) => drawCircle(x, 196, 7, '#1A1620')),
    ...[154, 246].map((x) => drawCircle(x, 224, 13, '#E8566B', 0.22)),
    drawPath('M178 234H222Q218 256 200 256T178 234Z', '#FFFFFF'),
    variant % 3 === 2
      ? drawStroke('M192 196a23 22 0 1 0 0 1H208a23 22 0 1 0 0-1', '#27306B', 4)
      : '',
  ];
  return createSvg(shapes, SIZE_PX, SIZE_PX);
}
