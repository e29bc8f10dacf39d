import fs from 'node:fs/promises';

import { clickButton } from './controls';

/** Clicks the button `buttonName`, and resolves to the text of the file that the app shares. */
export async function readSharedFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return fs.readFile(await download.path(), 'utf8');
}
