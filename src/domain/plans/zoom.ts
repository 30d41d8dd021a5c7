export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** In content pixels. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `x` and `y` are the fractions of the content at the frame's center; `scale` is points a pixel. */
export interface Viewpoint extends Point {
  scale: number;
}

/** What to mount: the visible region with a margin, and the scale rounded down to a zoom level. */
export interface RenderWindow extends Region {
  scale: number;
}

const RENDER_STEP_POINTS = 80;
const LEVELS_PER_DOUBLING = 2;

export function calculateVisibleRegion(
  { x, y, scale }: Viewpoint,
  content: Size,
  frame: Size,
): Region {
  'worklet';
  const left = x * content.width - frame.width / 2 / scale;
  const top = y * content.height - frame.height / 2 / scale;
  return { left, top, right: left + frame.width / scale, bottom: top + frame.height / scale };
}

/** Changes only in steps, so that most frames of a gesture cause no render. */
export function calculateRenderWindow(
  viewpoint: Viewpoint,
  content: Size,
  frame: Size,
): RenderWindow {
  'worklet';
  const level = Math.floor(Math.log2(viewpoint.scale) * LEVELS_PER_DOUBLING);
  const scale = 2 ** (level / LEVELS_PER_DOUBLING);
  const step = RENDER_STEP_POINTS / scale;
  const x = (Math.round((viewpoint.x * content.width) / step) * step) / content.width;
  const y = (Math.round((viewpoint.y * content.height) / step) * step) / content.height;
  const margins = 2 * RENDER_STEP_POINTS;
  const paddedFrame = { width: frame.width + margins, height: frame.height + margins };
  return { ...calculateVisibleRegion({ x, y, scale }, content, paddedFrame), scale };
}

/** The center fractions, along one axis, at which the content leaves no gap in the frame. */
export function calculateCenterRange(scaledLength: number, frameLength: number): [number, number] {
  'worklet';
  const minimum = Math.min(frameLength / scaledLength / 2, 0.5);
  return [minimum, 1 - minimum];
}

/** `point` is in fractions of `content`. */
export function isPointInRegion(point: Point, content: Size, region: Region): boolean {
  const x = point.x * content.width;
  const y = point.y * content.height;
  return x >= region.left && x <= region.right && y >= region.top && y <= region.bottom;
}
