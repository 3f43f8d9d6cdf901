/** Prints the size of the exported iOS and Android bundles, and fails if they hold dev or test code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../mobile/dist');

/** Source maps name each module by its path from the repository root. */
const SHIPPABLE_SOURCE = /^\/(mobile|node_modules)\//;
const DEV_OR_TEST_SOURCE = /^\/(mobile\/.*\.test\.tsx?$|node_modules\/@reinblick\/dev\/)/;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = relativePaths.map((file) => statSync(path.join(EXPORT_DIRECTORY, file)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not name /mobile/index.ts`);
  }
  const foreignSources = sources
    .filter((source) => source.startsWith('/'))
    .filter((source) => !SHIPPABLE_SOURCE.test(source) || DEV_OR_TEST_SOURCE.test(source));
  if (foreignSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${foreignSources.join(', ')}`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${formatTotalSize([bundle])} of bytecode, ${assetSize} of assets`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>(
  'metadata.json',
);
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
