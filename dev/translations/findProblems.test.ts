import { findMissingKeys, findUnusedKeys } from './findProblems';

const createCatalog = (entries) => new Map(Object.entries(entries));

describe('findMissingKeys', () => {
  const reference = createCatalog({ 'team:invite': '{{name}} einladen' });

  test('reports a key that the other language lacks', () => {
    expect(findMissingKeys(reference, createCatalog({}))).toEqual(['missing key team:invite']);
  });

  test('reports a text that drops a placeholder', () => {
    expect(findMissingKeys(reference, createCatalog({ 'team:invite': 'Invite' }))).toEqual([
      'key team:invite has different placeholders: []',
    ]);
  });
});

describe('findUnusedKeys', () => {
  const catalog = createCatalog({ 'team:status.locked_one': 'a', 'team:status.locked_other': 'b' });

  test.each([
    "useTranslation('team'); t('status.locked')",
    "useTranslation('team'); t(`status.${status}`)",
    "t('team:status.locked')",
  ])('accepts the reference %s', (source) => {
    expect(findUnusedKeys(catalog, [source])).toEqual([]);
  });

  test('reports a key that only another namespace refers to', () => {
    expect(findUnusedKeys(catalog, ["useTranslation('tasks'); t('status.locked')"])).toEqual([
      'unused key team:status.locked',
    ]);
  });
});
