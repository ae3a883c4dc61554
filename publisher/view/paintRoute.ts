import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import { VIEW_HEIGHT, VIEW_WIDTH, type PaintedSheet } from './sheet';
import { stretchesOf } from './stretches';
import type { ScenePoint, Subject } from './subject';
import type { Pixel, Viewpoint } from './viewpoint';

const ORANGE = '#E8612C';
const EDGE = '#5A1E0B';
const WHITE = '#FFFFFF';
/** Lifts the lines off dark forest and rock. */
const GLOW = 'rgba(255, 255, 255, 0.4)';
const GLOW_PX = 4;
const EDGE_PX = 1.5;
const MARK_RIM_PX = 3;
const START_RADIUS_PX = 11;
const SUMMIT_MARK_PX = 26;

const STROKES = {
  ascent: { widthPx: 5.5, dashes: [] },
  descent: { widthPx: 4.5, dashes: [14, 15] },
  hidden: { widthPx: 3, dashes: [0.1, 12] },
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

function drawStretch(pen: SKRSContext2D, pixels: Pixel[], { widthPx, dashes }: Stroke): void {
  pen.save();
  pen.beginPath();
  for (const { x, y } of pixels) pen.lineTo(x, y);
  strokeWith(pen, GLOW, widthPx + 2 * GLOW_PX);
  pen.setLineDash(dashes);
  strokeEdged(pen, widthPx);
  pen.restore();
}

function strokeEdged(pen: SKRSContext2D, widthPx: number): void {
  strokeWith(pen, EDGE, widthPx + 2 * EDGE_PX);
  strokeWith(pen, ORANGE, widthPx);
}

function strokeWith(pen: SKRSContext2D, colour: string, widthPx: number): void {
  pen.strokeStyle = colour;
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
  strokeEdged(pen, MARK_RIM_PX);
}
