/** Fails if a phone bundle that `expo export --source-maps` wrote to dist/ has a dev/ module. */
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.resolve(__dirname, '..', 'dist');

function readExportedJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  // Also proves that `sources` are relative to the project's root, as the next check assumes.
  if (!sources.includes('/index.js')) {
    throw new Error(`The ${platform} bundle lacks the production entry, /index.js.`);
  }
  const developmentSources = sources.filter((source) => /^\/(dev|e2e|tests)\//.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
