import { getResizeTarget } from './imageSize';

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [1600, 1200, null],
  [800, 600, null],
])('resizes %i×%i to %j', (width, height, expectedTarget) => {
  expect(getResizeTarget({ width, height })).toEqual(expectedTarget);
});
