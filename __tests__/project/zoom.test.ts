import {computeZoomedRect, NO_ZOOM, panZoom, scaleZoom} from '../../src/project/zoom';

const UNZOOMED_RECT = {x: 10, y: 20, width: 200, height: 100};

it('keeps the content at the focal point in place', () => {
  const zoom = scaleZoom(NO_ZOOM, 2, {x: 10, y: 20}, UNZOOMED_RECT);

  expect(computeZoomedRect(UNZOOMED_RECT, zoom)).toEqual({x: 10, y: 20, width: 400, height: 200});
});

it('stops a pan at the edge of the picture', () => {
  expect(panZoom({scale: 2, x: 0, y: 0}, {x: 500, y: -500}, UNZOOMED_RECT)).toEqual({
    scale: 2,
    x: 100,
    y: -50,
  });
});

it('returns to the unzoomed rect when zoomed all the way out', () => {
  const zoom = scaleZoom({scale: 3, x: 80, y: 40}, 0.1, {x: 50, y: 50}, UNZOOMED_RECT);

  expect(computeZoomedRect(UNZOOMED_RECT, zoom)).toEqual(UNZOOMED_RECT);
});
