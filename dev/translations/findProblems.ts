/** Maps `namespace:key` to its text. */
export type Catalog = Map<string, string>;

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listPlaceholders(text: string): string {
  // A plural form may spell out its count.
  const names = text.match(/(?<={{)\w+/g)?.filter((name) => name !== 'count');
  return [...new Set(names)].sort().join(', ');
}

/** Reports the keys of `reference` that `catalog` lacks, leaves empty or interpolates differently. */
export function findMissingKeys(reference: Catalog, catalog: Catalog): string[] {
  return [...reference].flatMap(([key, referenceText]) => {
    const text = catalog.get(key);
    if (!text) return [`missing key ${key}`];
    const placeholders = listPlaceholders(text);
    return placeholders === listPlaceholders(referenceText)
      ? []
      : [`key ${key} has different placeholders: [${placeholders}]`];
  });
}

/** Matches a key as a string literal, or a template literal that starts with one of its parents. */
function isReferenced(source: string, key: string, namespacePrefix: string): boolean {
  const segments = key.split('.');
  const parents = segments.slice(1).map((_, index) => segments.slice(0, index + 1).join('.'));
  return (
    source.includes(`'${namespacePrefix}${key}'`) ||
    parents.some((parent) => source.includes(`\`${namespacePrefix}${parent}.\${`))
  );
}

/** Reports the keys that none of `sources` refers to. The type checker finds unknown keys. */
export function findUnusedKeys(catalog: Catalog, sources: string[]): string[] {
  const keys = new Set([...catalog.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')));
  const unusedKeys = [...keys].filter((qualifiedKey) => {
    const [namespace = '', key = ''] = qualifiedKey.split(':');
    return !sources.some(
      (source) =>
        isReferenced(source, key, `${namespace}:`) ||
        (source.includes(`'${namespace}'`) && isReferenced(source, key, '')),
    );
  });
  return unusedKeys.map((key) => `unused key ${key}`);
}
