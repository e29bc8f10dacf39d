export { expect } from '@playwright/test';

export { findAccessibilityViolations } from './accessibility';
export { navigate, waitForStableScreen } from './app';
export { disconnectApi, reconnectApi } from './connection';
export { test } from './fixtures';
export { defineScenes } from './scenes';
