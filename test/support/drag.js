const MOVE_STEP_COUNT = 4;

/** The point at the horizontal centre of `locator`, `verticalRatio` of the way down it. */
export async function getPoint(locator, verticalRatio = 0.5) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height * verticalRatio };
}

/** Long-presses `source` until it lifts. Returns `{ moveTo(point), release() }`. */
export async function liftByTouch(page, source) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let current = await getPoint(source);
  await dispatchTouch('touchStart', [current]);
  await page.getByTestId('drag-preview').waitFor();

  return {
    async moveTo(point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const interpolate = (axis) =>
          current[axis] + ((point[axis] - current[axis]) * step) / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
      }
      current = point;
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function dragByTouch(page, source, target, verticalRatio) {
  const touch = await liftByTouch(page, source);
  await touch.moveTo(await getPoint(target, verticalRatio));
  await touch.release();
}

export async function dragBetweenPoints(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}

export async function dragByMouse(page, source, target, verticalRatio) {
  await dragBetweenPoints(page, await getPoint(source), await getPoint(target, verticalRatio));
}
