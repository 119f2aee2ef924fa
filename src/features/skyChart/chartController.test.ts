import { convertHorizontalToVector, createLevelOrientation } from '@/domain/skyChart/orientation';
import { buildTestScene, PHONE_VIEWPORT } from '@test/support/skyChart';

import { createChartController } from './chartController';

const SOUTH = { azimuthDegrees: 180, altitudeDegrees: 30 };
const EAST = { azimuthDegrees: 90, altitudeDegrees: 40 };
const scene = buildTestScene();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startController() {
  const controller = createChartController(SOUTH);
  controller.setViewport(PHONE_VIEWPORT);
  controller.setContent({ scene, labels: [], target: convertHorizontalToVector(EAST) });
  const readSettledState = () => {
    jest.advanceTimersByTime(2000);
    return controller.store.getState();
  };
  readSettledState();
  return { controller, readSettledState };
}

test('a drag to the right and down looks further left and higher', () => {
  const { controller, readSettledState } = startController();

  controller.dragBy(70, 70);

  const { view } = readSettledState();
  expect([Math.round(view.azimuthDegrees), Math.round(view.altitudeDegrees)]).toEqual([169, 40]);
});

test('a drag stops at the zenith without turning round', () => {
  const { controller, readSettledState } = startController();

  controller.dragBy(0, 5000);

  expect(readSettledState().view).toEqual({
    azimuthDegrees: expect.closeTo(180),
    altitudeDegrees: expect.closeTo(90, 0),
  });
});

test('without sensors the view glides to the target', () => {
  const { controller, readSettledState } = startController();

  controller.trackTarget({ isAnimated: true });

  expect(readSettledState().view.azimuthDegrees).toBeCloseTo(90, 0);
});

test('with sensors a drag corrects the heading and leaves the altitude', () => {
  const { controller, readSettledState } = startController();
  controller.setSensorOrientation(createLevelOrientation(SOUTH));

  controller.dragBy(-70, 70);

  const { view, correctionDegrees } = readSettledState();
  expect([correctionDegrees, view.azimuthDegrees, view.altitudeDegrees].map(Math.round)).toEqual([
    11, 191, 30,
  ]);
});

test('a phone that does not move causes no frame', () => {
  const { controller, readSettledState } = startController();
  controller.setSensorOrientation(createLevelOrientation(EAST));
  const { frame } = readSettledState();

  controller.setSensorOrientation(createLevelOrientation(EAST));

  expect(readSettledState().frame).toBe(frame);
});
