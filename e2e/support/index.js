export { expect } from '@playwright/test';

export { findAccessibilityViolations } from './accessibility';
export { navigate, waitForStableScreen, waitForStoredText } from './app';
export { disconnectApi, reconnectApi } from './connection';
export {
  clickButton,
  clickMenuAction,
  clickSheetAction,
  clickTab,
  fillField,
  getHeadline,
} from './controls';
export { test } from './fixtures';
export { dropNextResponse } from './responses';
export { defineScenes } from './scenes';
