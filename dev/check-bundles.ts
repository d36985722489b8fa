// Checks the phone bundles that `npm run export` wrote to dist/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|^\/?src\/.*\.test\.tsx?$/;

function findBundleErrors(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) return [`${directory} contains no Hermes bundle`];

  const bundlePath = join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (!sources.some((source) => /^\/?src\/app\//.test(source))) {
    errors.push(`${platform} source map has no project-relative path under src/app`);
  }
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    errors.push(`${platform} bundle has ${byteCount} bytes, above ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  return errors;
}

const errors = ['ios', 'android'].flatMap(findBundleErrors);
for (const error of errors) console.error(error);
process.exitCode = errors.length === 0 ? 0 : 1;
