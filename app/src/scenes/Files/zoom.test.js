import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the content under the focal point while scaling', () => {
  expect(scaleZoom(INITIAL_ZOOM, VIEWPORT, 2, { x: 100, y: 400 })).toEqual({ scale: 2, x: 100, y: -100 });
});

it('centres the content when it is scaled below its initial size', () => {
  expect(scaleZoom({ scale: 2, x: 100, y: -100 }, VIEWPORT, 0.5, { x: 0, y: 0 })).toEqual({ scale: 1, x: 0, y: 0 });
});

it('stops panning at the edges of the content', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, VIEWPORT, 900, -900)).toEqual({ scale: 2, x: 200, y: -300 });
});
