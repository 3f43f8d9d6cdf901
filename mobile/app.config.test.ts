import createAppConfig from './app.config';
import { expo } from './app.json';
import german from './locales/de.json';
import english from './locales/en.json';

function createConfig(apiUrl: string) {
  jest.replaceProperty(process, 'env', { ...process.env, REINBLICK_API_URL: apiUrl });
  return createAppConfig({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'the build is refused for the API address "%s"',
  (apiUrl) => {
    expect(() => createConfig(apiUrl)).toThrow('REINBLICK_API_URL');
  },
);

test('the API address is embedded without a trailing slash', () => {
  expect(createConfig('https://api.example.com/').extra.apiUrl).toBe('https://api.example.com');
});

test("both platforms claim the foreman links of the API's host", () => {
  const { ios, android } = createConfig('https://api.example.com');

  expect(ios.associatedDomains).toEqual(['applinks:api.example.com']);
  expect(android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'api.example.com', pathPrefix: '/f/' },
  ]);
});

test('every permission text exists in both languages', () => {
  expect(Object.keys(german.ios)).toEqual(Object.keys(english.ios));
});
