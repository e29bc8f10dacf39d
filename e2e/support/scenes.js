import path from 'node:path';
import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack';
import { findAccessibilityViolations } from './accessibility';
import { navigate, waitForStableScreen } from './app';
import { test } from './fixtures';
import { createTranslator, findUntranslatedKeys } from './translations';

function defineScene(area, { name, role = 'owner', steps, height, isEmpty, isLoading }) {
  test.use({ isWorkspaceSeeded: !isEmpty });

  test(`${area}-${name}`, async ({ openApp, workspace, locale, viewport }, testInfo) => {
    const page = await openApp(role, {
      viewport: { ...viewport, height: height ?? viewport.height },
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
    await waitForStableScreen(page, { isLoading });

    const fileName = `${testInfo.title}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, fileName),
    });
    expect.soft(await findUntranslatedKeys(page), 'Untranslated keys').toEqual([]);
    expect.soft(await findAccessibilityViolations(page), 'Accessibility violations').toEqual([]);
  });
}

/** Declares one test for each of `scenes`, which writes `screenshots/<variant>/<area>-<name>.png`. */
export function defineScenes(area, scenes) {
  scenes.forEach((scene) => test.describe(() => defineScene(area, scene)));
}
