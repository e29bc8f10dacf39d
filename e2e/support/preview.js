/** Exports the browser preview to static files and serves them. */
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_SETTINGS, ROOT_DIRECTORY } from '../../dev/stack';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const SOURCE_HASH_PATH = path.join(EXPORT_DIRECTORY, 'source-hash');
const SOURCE_PATHS = [
  'App.js',
  'app.config.js',
  'app.json',
  'assets',
  'babel.config.js',
  'package-lock.json',
  'src',
  'dev/PhoneFrame.jsx',
  'dev/app.config.js',
  'dev/index.js',
  'dev/metro.config.js',
  'dev/public',
  'dev/stand-ins',
];
const CONTENT_TYPES = { '.css': 'text/css', '.html': 'text/html', '.js': 'text/javascript' };

function listFiles(entryPath) {
  if (fs.statSync(entryPath).isFile()) {
    return [entryPath];
  }
  return fs.readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const filePath of listFiles(path.join(ROOT_DIRECTORY, sourcePath))) {
      hash.update(filePath).update(fs.readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Exports the preview, unless the last export was made from the same sources. */
export async function exportPreview() {
  const sourceHash = hashSources();
  if (fs.existsSync(SOURCE_HASH_PATH) && fs.readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
    return;
  }
  // Each test stores its own server address, so one export serves every run.
  const env = { ...process.env, API_URL: undefined, ...EXPO_SETTINGS };
  const expo = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');
  await promisify(execFile)(expo, ['export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env,
  });
  fs.writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

export function createPreviewServer() {
  return http.createServer((request, response) => {
    const pathname = path.normalize(decodeURIComponent(request.url.split('?')[0]));
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    fs.readFile(filePath, (error, content) => {
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(error ? 404 : 200, { 'Content-Type': contentType }).end(content);
    });
  });
}
