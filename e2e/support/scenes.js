import path from 'node:path';
import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack';
import { findAccessibilityViolations } from './accessibility';
import { navigate, waitForStableScreen } from './app';
import { test } from './fixtures';
import { holdRequests, refuseRequests } from './responses';
import { recordCapturedRoute } from './routes';
import { scaleText, shrinkFittedText } from './textSize';
import { createTranslator, findUntranslatedKeys } from './translations';

function defineScene(area, scene) {
  const { name, role = 'owner', steps, height, isEmpty, heldPath, refusedPath } = scene;
  test.use({ isWorkspaceSeeded: !isEmpty });

  test(`${area}-${name}`, async ({
    openApp,
    workspace,
    stack,
    locale,
    viewport,
    textScalePercent,
  }, testInfo) => {
    const page = await openApp(role, {
      viewport: { ...viewport, height: height ?? viewport.height },
      async prepareContext(context) {
        await scaleText(context, textScalePercent);
        if (heldPath) await holdRequests(context, heldPath);
        if (refusedPath) await refuseRequests(context, refusedPath);
      },
    });
    await steps?.({
      page,
      workspace,
      api: workspace.owner,
      navigate: (routeName, params) => navigate(page, routeName, params),
      t: createTranslator(new Intl.Locale(locale).language),
    });
    // A phone has no pointer, so no control is hovered.
    await page.mouse.move(0, 0);
    await waitForStableScreen(page, { isLoading: Boolean(heldPath) });
    await shrinkFittedText(page);

    const fileName = `${testInfo.title}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, fileName),
    });
    if (page.url().startsWith(stack.previewUrl)) await recordCapturedRoute(page, stack);
    expect.soft(await findUntranslatedKeys(page), 'Untranslated keys').toEqual([]);
    expect.soft(await findAccessibilityViolations(page), 'Accessibility violations').toEqual([]);
  });
}

/** Declares one test for each of `scenes`, which writes `screenshots/<variant>/<area>-<name>.png`. */
export function defineScenes(area, scenes) {
  scenes.forEach((scene) => test.describe(() => defineScene(area, scene)));
}
