const MAX_SCALE = 6;

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

const clampOffset = (offset, viewportLength, scale) => clampValue(offset, (viewportLength * (1 - scale)) / 2, (viewportLength * (scale - 1)) / 2);

/** Moves the content, at most until its edge meets the edge of `viewport`. */
export const panZoom = ({ scale, x, y }, viewport, changeX, changeY) => ({
  scale,
  x: clampOffset(x + changeX, viewport.width, scale),
  y: clampOffset(y + changeY, viewport.height, scale),
});

/** Scales the content so that what is under `focalPoint`, measured from the viewport's top left corner, stays there. */
export const scaleZoom = (zoom, viewport, requestedScale, focalPoint) => {
  const scale = clampValue(requestedScale, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const changeX = (zoom.x + viewport.width / 2 - focalPoint.x) * growth;
  const changeY = (zoom.y + viewport.height / 2 - focalPoint.y) * growth;
  return panZoom({ ...zoom, scale }, viewport, changeX, changeY);
};
