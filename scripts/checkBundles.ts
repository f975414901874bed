// Checks that the output of `npm run build` holds no dev code, and prints its size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readExportedJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|scripts|test)\/|\/react-native-web\//.test(source)),
    [],
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: ${byteCount} bytes of bytecode and assets, and no dev code`);
}
