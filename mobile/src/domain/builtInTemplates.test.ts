import { getBuiltInTemplates } from './builtInTemplates';

test.each(['de', 'en'])('each %s template has 8 to 12 distinct points', (language) => {
  const templates = getBuiltInTemplates(language);

  expect(templates.map(({ kind }) => kind)).toEqual(['office', 'restroom', 'stairwell', 'kitchen']);
  for (const { items } of templates) {
    expect(new Set(items).size).toBe(items.length);
    expect(items.length).toBeGreaterThanOrEqual(8);
    expect(items.length).toBeLessThanOrEqual(12);
  }
});
