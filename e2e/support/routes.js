/** Records which routes the scenes of one run have captured. */
import fs from 'node:fs';
import path from 'node:path';

function getLogPath(stack) {
  return path.join(stack.dataDirectory, 'captured-routes.txt');
}

/** Resolves to the state of the root stack, and of the bottom tabs while they are on screen. */
async function readNavigatorStates(page) {
  await page.waitForFunction(() => globalThis.navigationRef?.isReady());
  const rootState = await page.evaluate(() => globalThis.navigationRef.getRootState());
  const { name, state } = rootState.routes[rootState.index];
  return name === 'Main' ? [rootState, state] : [rootState];
}

export async function listRouteNames(page) {
  return (await readNavigatorStates(page)).flatMap(({ routeNames }) => routeNames);
}

export async function recordCapturedRoute(page, stack) {
  for (const { routes, index } of await readNavigatorStates(page)) {
    fs.appendFileSync(getLogPath(stack), `${routes[index].name}\n`);
  }
}

export function listCapturedRouteNames(stack) {
  return fs.readFileSync(getLogPath(stack), 'utf8').split('\n');
}
