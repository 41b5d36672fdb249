import { parseConfig } from '../../backend/config';

const REQUIRED_VARIABLES = {
  MODEL_BASE_URL: 'https://model.invalid/v1',
  MODEL_API_KEY: 'test-api-key',
  MODEL_ID: 'test-model',
};

it('applies defaults to the optional variables', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 8080,
    MODEL_TIMEOUT_MS: 25_000,
    HOURLY_CLIENT_LIMIT: 10,
    DAILY_REQUEST_CAP: 500,
    TRUSTED_PROXY_COUNT: 0,
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('treats an empty %s as missing', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['MODEL_BASE_URL', 'model.invalid'],
  ['MODEL_BASE_URL', 'http://model.invalid/v1'],
  ['MODEL_API_KEY', 'key\n'],
  ['MODEL_TIMEOUT_MS', '30000'],
  ['PORT', '65536'],
  ['HOURLY_CLIENT_LIMIT', '0'],
  ['DAILY_REQUEST_CAP', '1.5'],
  ['TRUSTED_PROXY_COUNT', 'true'],
])('rejects %s=%j', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

it('omits an invalid key from the error message', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, MODEL_API_KEY: 'secret key' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
