import {
  drawCircle,
  drawCloud,
  drawGlow,
  drawGradient,
  drawHills,
  drawPath,
  drawRect,
  drawStars,
  drawStroke,
  getNoise,
  repeatShape,
  transformShapes,
} from './svgShapes';

const PALETTE = ['#492ED1', '#F2A541', '#D6335C', '#2A9D8F', '#27306B', '#F08FA3', '#5FA8E8'];

function getColor(index: number): string {
  return PALETTE[index % PALETTE.length] ?? 'none';
}

function drawShelf(baseY: number, left: number, bookCount: number): string {
  const books = repeatShape(bookCount, (index) => {
    const x = left + index * 58;
    const height = 170 + getNoise(index + baseY) * 90;
    return [
      drawRect(x, baseY - height, 53, height, getColor(index * 3 + baseY), 5),
      drawRect(x + 9, baseY - height + 24, 35, 8 + (index % 3) * 18, '#FFFFFFAA', 3),
      drawRect(x, baseY - 30, 53, 6, '#FFFFFF55'),
    ].join('');
  });
  return books + drawRect(80, baseY, 1040, 24, '#9A6542', 8);
}

function drawFlower(index: number): string {
  const petalColor = ['#D6335C', '#FFFFFF', '#F2A541', '#8A6FF0', '#F08FA3'][index % 5] ?? 'none';
  return transformShapes(`translate(${30 + index * 67} ${520 + getNoise(index) * 210})`, [
    drawStroke('M0 0Q14 140 0 300', '#25704F', 7),
    drawPath('M6 120Q20 64 64 66Q56 116 6 120Z', '#2F8A5E'),
    repeatShape(6, (petal) =>
      transformShapes(`rotate(${petal * 60 + index * 9})`, [drawCircle(0, 25, 17, petalColor)]),
    ),
    drawCircle(0, 0, 15, '#FFDD6B'),
  ]);
}

function drawWindow(x: number, y: number): string {
  return (
    drawPath(`M${x} ${y}v-62a28 28 0 0 1 56 0v62Z`, '#FFD98A') +
    drawStroke(`M${x + 28} ${y}v-90m-28 42h56`, '#8E4A5E', 4)
  );
}

export const CLUB_SCENES = {
  books: [
    drawGradient(['#FCEFDC', '#F4D9BC']),
    drawShelf(350, 120, 12),
    drawShelf(710, 390, 12),
    repeatShape(5, (index) =>
      transformShapes(`translate(975 270) rotate(${index * 28 - 56})`, [
        drawPath('M0 0Q-44-100 0-180Q44-100 0 0Z', index % 2 ? '#2A9D8F' : '#1F7A66'),
      ]),
    ),
    drawPath('M915 255H1035L1018 350H932Z', '#D9774B'),
    drawStroke('M275 630a28 28 0 1 1 0 52', '#492ED1', 14),
    drawRect(170, 605, 110, 105, '#492ED1', 18),
    drawStroke('M208 580q-16-22 0-42t0-42M244 580q-16-22 0-42t0-42', '#FFFFFF', 7),
  ],
  garden: [
    drawGradient(['#9AD4F5', '#FFF6DE', '#FFF6DE']),
    drawGlow(980, 150, 60, '#FFE68F'),
    drawCloud(170, 170, 1.4),
    drawHills(400, 110, '#BFE09A'),
    drawRect(0, 440, 1200, 16, '#EFE7D8'),
    repeatShape(19, (index) => drawPath(`M${index * 66 - 10} 620V390l22-30 22 30V620Z`, '#FFFFFF')),
    drawHills(560, 50, '#7FC377'),
    drawHills(700, -50, '#55A868'),
    repeatShape(18, drawFlower),
  ],
  clubhouse: [
    drawGradient(['#1D1283', '#7A4FC0', '#F59FA0']),
    drawStars(280),
    repeatShape(9, (index) => drawCircle(index * 150, 620, 110 + getNoise(index) * 70, '#33246F')),
    drawRect(250, 400, 700, 300, '#B5606F'),
    drawPath('M215 405 310 300H890L985 405Z', '#251B5C'),
    drawPath('M490 700V330L600 230 710 330V700Z', '#D07C80'),
    drawStroke('M472 342 600 224 728 342', '#FCEFDC', 16),
    drawCircle(600, 372, 40, '#FCEFDC'),
    drawStroke('M600 346V372L588 390', '#251B5C', 5),
    ...[295, 395, 749, 849].map((x) => drawWindow(x, 610)),
    drawPath('M548 700V560a52 52 0 0 1 104 0V700Z', '#FFD98A'),
    drawRect(0, 700, 1200, 100, '#1A1447'),
    drawPath('M548 700H652L760 800H440Z', '#FFD98A', 0.3),
    drawStroke('M0 70Q600 250 1200 70', '#130E3D', 3),
    repeatShape(14, (index) => {
      const fraction = (index + 0.5) / 14;
      return drawGlow(1200 * fraction, 80 + 360 * fraction * (1 - fraction), 9, '#FFE9A8');
    }),
  ],
};
