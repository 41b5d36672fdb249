import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createHttpTemplateExtractor } from '@/services/httpTemplateExtractor';
import { buildCompletion, buildRequest, LAYOUT } from './support/builders';
import {
  createDeferredResponder,
  createResponder,
  startMockServer,
  type Responder,
} from './support/mockServer';
import { MODEL_ID, startTestBackend } from './support/testBackend';

function extractTemplate(
  backendUrl: string,
  { request = buildRequest(), signal = new AbortController().signal, timeoutMs = 30_000 } = {},
) {
  return createHttpTemplateExtractor(backendUrl, timeoutMs).extractTemplate(request, { signal });
}

afterEach(() => jest.restoreAllMocks());

describe('against a mock backend', () => {
  it('sends only the photo and the language', async () => {
    const backend = await startMockServer(createResponder(200, LAYOUT));
    const request = { ...buildRequest(), freelancerName: 'Erika Mustermann' };
    await extractTemplate(backend.url, { request });
    expect(JSON.parse(backend.requests[0]!.body)).toEqual({
      imageBase64: request.imageBase64,
      language: 'de',
    });
  });

  it('accepts a backendUrl with a path and a trailing slash', async () => {
    const backend = await startMockServer(createResponder(200, LAYOUT));
    await extractTemplate(`${backend.url}/api/`);
    expect(backend.requests[0]!.path).toBe('/api/extract-template');
  });

  it('uses the same origin for an empty backendUrl', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(LAYOUT));
    await extractTemplate('');
    expect(fetchSpy.mock.calls[0]![0]).toBe('/extract-template');
  });

  it('accepts a response without sourceModel', async () => {
    const backend = await startMockServer(createResponder(200, LAYOUT));
    expect(await extractTemplate(backend.url)).toEqual(LAYOUT);
  });

  it.each<[string, Responder, string]>([
    ['status 500', createResponder(500, LAYOUT), 'status 500'],
    ['status 202', createResponder(202, LAYOUT), 'status 202'],
    ['an HTML body', createResponder(200, '<html></html>'), 'JSON'],
    ['an invalid layout', createResponder(200, { ...LAYOUT, columns: [] }), 'columns'],
    ['a dropped connection', (response) => response.destroy(), 'fetch failed'],
  ])('rejects %s without a retry', async (_name, responder, expectedMessage) => {
    const backend = await startMockServer(responder);
    await expect(extractTemplate(backend.url)).rejects.toMatchObject({
      message: expect.stringContaining(expectedMessage),
    });
    expect(backend.requests).toHaveLength(1);
  });

  it.each<[string, Responder]>([
    ['never responds', () => {}],
    ['stalls in the response body', (response) => response.write('{')],
  ])('times out when the backend %s', async (_name, responder) => {
    const backend = await startMockServer(responder);
    await expect(extractTemplate(backend.url, { timeoutMs: 300 })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  it('sends nothing when the signal is already aborted', async () => {
    const backend = await startMockServer(createResponder(200, LAYOUT));
    await expect(extractTemplate(backend.url, { signal: AbortSignal.abort() })).rejects.toThrow(
      'aborted',
    );
    expect(backend.requests).toEqual([]);
  });
});

describe('against the real backend', () => {
  it('resolves to the layout that the model detected', async () => {
    const backend = await startTestBackend();
    expect(await extractTemplate(backend.url)).toEqual({ ...LAYOUT, sourceModel: MODEL_ID });
  });

  it('rejects when the model refuses', async () => {
    const backend = await startTestBackend({
      modelResponder: createResponder(200, buildCompletion({ refusal: 'No.' })),
    });
    await expect(extractTemplate(backend.url)).rejects.toThrow('status 422');
  });

  it('cancels the model request when the signal aborts', async () => {
    const { responder, pendingResponse } = createDeferredResponder();
    const backend = await startTestBackend({ modelResponder: responder });
    const controller = new AbortController();
    const extraction = extractTemplate(backend.url, { signal: controller.signal });
    const modelConnectionClosed = once(await pendingResponse, 'close');

    controller.abort();

    await expect(extraction).rejects.toMatchObject({ name: 'AbortError' });
    await modelConnectionClosed;
    expect(backend.logEntries).toContainEqual(
      expect.objectContaining({ code: 'client_disconnected' }),
    );
  });

  describe('with 50 concurrent 1 MB uploads', () => {
    const UPLOAD_COUNT = 50;

    async function uploadConcurrently(backendUrl: string) {
      const request = buildRequest(1024 * 1024);
      const uploads = Array.from({ length: UPLOAD_COUNT }, () =>
        extractTemplate(backendUrl, { request }),
      );
      const results = await Promise.allSettled(uploads);
      return results.map((result) =>
        result.status === 'fulfilled' ? 'ok' : result.reason.message,
      );
    }

    it('answers each upload and stays up', async () => {
      // The model answers only after the last upload, so that all are in progress at once.
      const modelResponses: ServerResponse[] = [];
      const backend = await startTestBackend({
        environment: { HOURLY_CLIENT_LIMIT: String(UPLOAD_COUNT) },
        modelResponder: (response) => {
          modelResponses.push(response);
          if (modelResponses.length < UPLOAD_COUNT) return;
          for (const modelResponse of modelResponses)
            modelResponse.end(JSON.stringify(buildCompletion()));
        },
      });

      expect(await uploadConcurrently(backend.url)).toEqual(Array(UPLOAD_COUNT).fill('ok'));
      expect((await fetch(`${backend.url}/health`)).status).toBe(200);
    });

    it('answers the uploads above the rate limit with 429', async () => {
      const backend = await startTestBackend({ environment: { HOURLY_CLIENT_LIMIT: '10' } });
      const outcomes = await uploadConcurrently(backend.url);
      expect(outcomes.filter((outcome) => outcome.endsWith('status 429'))).toHaveLength(40);
    });
  });
});
