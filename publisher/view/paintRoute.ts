import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { VIEW_HEIGHT, VIEW_WIDTH, type PaintedSheet } from './sheet';
import { stretchesOf } from './stretches';
import type { ScenePoint, Subject } from './subject';
import type { Pixel, Viewpoint } from './viewpoint';

const ORANGE = '#E8612C';
const EDGE = '#5A1E0B';
const WHITE = '#FFFFFF';
const EDGE_PX = 1.5;
const START_RADIUS_PX = 11;
const SUMMIT_MARK_PX = 26;

const STROKES = {
  ascent: { widthPx: 5, dashes: [], opacity: 1 },
  descent: { widthPx: 4.5, dashes: [14, 14], opacity: 1 },
  hidden: { widthPx: 3, dashes: [0.1, 11], opacity: 0.65 },
};
type Stroke = (typeof STROKES)[keyof typeof STROKES];

/** One for all pictures: its memory lies outside the heap, where the collector is slow to look. */
const canvas = createCanvas(VIEW_WIDTH, VIEW_HEIGHT);

/** The sheet's pixels with the lines and the marks for start and summit on top. */
export function withRoute(
  sheet: PaintedSheet,
  { ascent, descents }: Subject,
  viewpoint: Viewpoint,
): Uint8Array {
  const pen = canvas.getContext('2d');
  pen.reset();
  pen.putImageData(new ImageData(sheet.rgba, VIEW_WIDTH, VIEW_HEIGHT), 0, 0);
  pen.lineCap = pen.lineJoin = 'round';

  const drawLine = (line: ScenePoint[], stroke: Stroke) => {
    const projected = line.map((point) => viewpoint.pixelOf(point));
    for (const { pixels, isHidden } of stretchesOf(projected, sheet)) {
      drawStretch(pen, pixels, isHidden ? STROKES.hidden : stroke);
    }
  };
  for (const descent of descents) drawLine(descent, STROKES.descent);
  drawLine(ascent, STROKES.ascent);
  markStart(pen, viewpoint.pixelOf(ascent[0]!));
  markSummit(pen, viewpoint.pixelOf(ascent.at(-1)!));
  return new Uint8Array(canvas.data());
}

function drawStretch(
  pen: SKRSContext2D,
  pixels: Pixel[],
  { widthPx, dashes, opacity }: Stroke,
): void {
  pen.save();
  pen.globalAlpha = opacity;
  pen.setLineDash(dashes);
  pen.beginPath();
  for (const { x, y } of pixels) pen.lineTo(x, y);
  strokeEdged(pen, widthPx);
  pen.restore();
}

function strokeEdged(pen: SKRSContext2D, widthPx: number): void {
  pen.strokeStyle = EDGE;
  pen.lineWidth = widthPx + 2 * EDGE_PX;
  pen.stroke();
  pen.strokeStyle = ORANGE;
  pen.lineWidth = widthPx;
  pen.stroke();
}

function markStart(pen: SKRSContext2D, { x, y }: Pixel): void {
  pen.beginPath();
  pen.arc(x, y, START_RADIUS_PX, 0, 2 * Math.PI);
  finishMark(pen);
}

function markSummit(pen: SKRSContext2D, { x, y }: Pixel): void {
  pen.beginPath();
  pen.moveTo(x - SUMMIT_MARK_PX / 2, y);
  pen.lineTo(x, y - SUMMIT_MARK_PX * Math.sin(Math.PI / 3));
  pen.lineTo(x + SUMMIT_MARK_PX / 2, y);
  finishMark(pen);
}

function finishMark(pen: SKRSContext2D): void {
  pen.closePath();
  pen.fillStyle = WHITE;
  pen.fill();
  strokeEdged(pen, STROKES.hidden.widthPx);
}
