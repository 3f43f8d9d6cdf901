import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { de } from '../../mobile/src/i18n/de';
import { en } from '../../mobile/src/i18n/en';
import { findMissingKeys, findUnusedKeys, type Catalog } from './findProblems';

const SOURCE_DIRECTORY = join(__dirname, '../../mobile/src');

function flattenEntries(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function createCatalog(resources: Record<string, object>): Catalog {
  return new Map(
    Object.entries(resources).flatMap(([namespace, node]) => flattenEntries(node, `${namespace}:`)),
  );
}

function readSources(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'));
}

const german = createCatalog(de);
const english = createCatalog(en);
const problems = [
  ...findMissingKeys(german, english).map((problem) => `en: ${problem}`),
  ...findMissingKeys(english, german).map((problem) => `de: ${problem}`),
  ...findUnusedKeys(german, readSources()),
];

problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
