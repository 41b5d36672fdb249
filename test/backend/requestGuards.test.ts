import { buildRequest } from './support/builders';
import { createResponder } from './support/mockServer';
import { postExtraction, startTestBackend } from './support/testBackend';

const MEGABYTE = 1024 * 1024;
const { imageBase64 } = buildRequest();

describe('request validation', () => {
  const pngBase64 = Buffer.from('89504e470d0a1a0a', 'hex').toString('base64');

  it.each([
    ['malformed JSON', '{"imageBase64":', 'invalid_request'],
    ['a missing image', { language: 'de' }, 'invalid_request'],
    ['an empty image', { imageBase64: '', language: 'de' }, 'invalid_request'],
    ['an unsupported language', { imageBase64, language: 'fr' }, 'invalid_request'],
    ['an additional property', { imageBase64, language: 'de', taxId: '1' }, 'invalid_request'],
    ['a PNG', { imageBase64: pngBase64, language: 'de' }, 'invalid_image'],
    ['invalid base64', { imageBase64: `${imageBase64}"!`, language: 'de' }, 'invalid_image'],
  ])('rejects %s with 400 before calling the model', async (_name, body, code) => {
    const backend = await startTestBackend();
    expect(await postExtraction(backend.url, body)).toMatchObject({
      status: 400,
      body: { error: { code } },
    });
    expect(backend.modelRequests).toEqual([]);
  });

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Encoding', 'gzip'],
  ])('rejects %s: %s with 400', async (name, value) => {
    const backend = await startTestBackend();
    expect((await postExtraction(backend.url, buildRequest(), { [name]: value })).status).toBe(400);
  });
});

describe('body limit', () => {
  const largeBody = JSON.stringify(buildRequest(3 * MEGABYTE - 100));

  it('accepts a body of exactly 4 MB', async () => {
    const backend = await startTestBackend();
    expect((await postExtraction(backend.url, largeBody.padEnd(4 * MEGABYTE))).status).toBe(200);
  });

  it('rejects one more byte with 413', async () => {
    const backend = await startTestBackend();
    expect((await postExtraction(backend.url, largeBody.padEnd(4 * MEGABYTE + 1))).status).toBe(
      413,
    );
  });
});

/** Sends one request per X-Forwarded-For value, in sequence, and returns the statuses. */
async function postForwardedRequests(backendUrl: string, forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const { status } = await postExtraction(backendUrl, buildRequest(), {
      'X-Forwarded-For': value,
    });
    statuses.push(status);
  }
  return statuses;
}

describe('per-client rate limit', () => {
  const environment = { HOURLY_CLIENT_LIMIT: '1' };
  const proxyEnvironment = { ...environment, TRUSTED_PROXY_COUNT: '1' };

  it('answers 429 with Retry-After above the limit', async () => {
    const backend = await startTestBackend({ environment });
    await postExtraction(backend.url);
    const { status, headers } = await postExtraction(backend.url);
    expect([status, headers.has('Retry-After')]).toEqual([429, true]);
  });

  it('does not apply to /health', async () => {
    const backend = await startTestBackend({ environment });
    await postExtraction(backend.url);
    expect((await fetch(`${backend.url}/health`)).status).toBe(200);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const backend = await startTestBackend({ environment });
    expect(await postForwardedRequests(backend.url, ['192.0.2.1', '192.0.2.2'])).toEqual([
      200, 429,
    ]);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const backend = await startTestBackend({ environment: proxyEnvironment });
    expect(
      await postForwardedRequests(backend.url, ['192.0.2.1', '192.0.2.2', '192.0.2.1']),
    ).toEqual([200, 200, 429]);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const backend = await startTestBackend({ environment: proxyEnvironment });
    expect(
      await postForwardedRequests(backend.url, ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1']),
    ).toEqual([200, 429]);
  });
});

describe('daily request cap', () => {
  const environment = { DAILY_REQUEST_CAP: '1', TRUSTED_PROXY_COUNT: '1' };

  it('is shared by all clients', async () => {
    const backend = await startTestBackend({ environment });
    expect(await postForwardedRequests(backend.url, ['192.0.2.1', '192.0.2.2'])).toEqual([
      200, 503,
    ]);
  });

  it('bounds the model calls of concurrent requests', async () => {
    const backend = await startTestBackend({ environment });
    await Promise.all(Array.from({ length: 5 }, () => postExtraction(backend.url)));
    expect(backend.modelRequests).toHaveLength(1);
  });

  it('does not count an invalid request', async () => {
    const backend = await startTestBackend({ environment });
    await postExtraction(backend.url, {});
    expect((await postExtraction(backend.url)).status).toBe(200);
  });

  it('counts a failed model call', async () => {
    const backend = await startTestBackend({
      environment,
      modelResponder: createResponder(500, ''),
    });
    await postExtraction(backend.url);
    expect((await postExtraction(backend.url)).body.error.code).toBe('daily_cap_reached');
  });
});
