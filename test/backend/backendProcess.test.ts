import { spawnBackend } from './support/backendProcess';
import { buildCompletion, buildRequest } from './support/builders';
import { createDeferredResponder, createResponder, startMockServer } from './support/mockServer';
import { API_KEY, buildEnvironment, postExtraction } from './support/testBackend';

describe('startup', () => {
  it('exits with status 1 and names each missing variable', async () => {
    expect(await spawnBackend({}).exitResult).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: [
        'Cannot start the backend. Invalid environment variables (see docs/backend.md):',
        '  MODEL_BASE_URL: is required',
        '  MODEL_API_KEY: is required',
        '  MODEL_ID: is required\n',
      ].join('\n'),
    });
  });

  it('exits with status 1 when the port is in use', async () => {
    const { url } = await startMockServer(createResponder(200, ''));
    const backend = spawnBackend({ ...buildEnvironment(url), PORT: new URL(url).port });
    expect(await backend.exitResult).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('EADDRINUSE'),
    });
  });
});

describe('shutdown', () => {
  async function signalDuringRequest(signal: NodeJS.Signals) {
    const { responder, pendingResponse } = createDeferredResponder();
    const backend = spawnBackend(buildEnvironment((await startMockServer(responder)).url));
    const url = await backend.waitForUrl();
    const extraction = postExtraction(url);
    const modelResponse = await pendingResponse;
    backend.sendSignal(signal);
    await backend.waitForLogEvent('shutting_down');

    function finishRequest() {
      modelResponse.end(JSON.stringify(buildCompletion()));
      return extraction;
    }
    return { url, finishRequest, exitResult: backend.exitResult };
  }

  it.each(['SIGTERM', 'SIGINT'] as const)(
    'answers the request in progress on %s, then exits with status 0',
    async (signal) => {
      const { finishRequest, exitResult } = await signalDuringRequest(signal);
      expect((await finishRequest()).status).toBe(200);
      expect((await exitResult).exitCode).toBe(0);
    },
  );

  it('refuses new connections while a request is in progress', async () => {
    const { url, finishRequest } = await signalDuringRequest('SIGTERM');
    await expect(fetch(`${url}/health`)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
    await finishRequest();
  });
});

describe('logs and responses', () => {
  const request = buildRequest();
  // JSON.parse quotes only about ten characters of its input in an error message.
  const photoPrefix = request.imageBase64.slice(0, 8);
  const echoedText = `${request.imageBase64} ${API_KEY}`;
  const validResponder = createResponder(200, buildCompletion());

  it.each([
    ['a success', request, validResponder],
    ['a malformed body', `{"imageBase64":${request.imageBase64}}`, validResponder],
    ['a photo sent as a property name', { ...request, [request.imageBase64]: 1 }, validResponder],
    ['a model error that echoes them', request, createResponder(401, echoedText)],
    [
      'a refusal that echoes them',
      request,
      createResponder(200, buildCompletion({ refusal: echoedText })),
    ],
    [
      'an answer that echoes them',
      request,
      createResponder(200, buildCompletion({ content: echoedText })),
    ],
  ])('contain neither the photo nor the key after %s', async (_name, body, modelResponder) => {
    const backend = spawnBackend(buildEnvironment((await startMockServer(modelResponder)).url));
    const response = await postExtraction(await backend.waitForUrl(), body);
    backend.sendSignal('SIGTERM');
    const { stdout, stderr } = await backend.exitResult;

    const output = JSON.stringify([stdout, stderr, response.body, [...response.headers]]);
    expect(stdout).toMatch(/template_extracted|request_failed/);
    expect(output).not.toContain(photoPrefix);
    expect(output).not.toContain(API_KEY);
  });
});
