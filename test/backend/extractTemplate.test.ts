import { buildAnswer, buildCompletion, buildRequest, LAYOUT } from './support/builders';
import { createResponder } from './support/mockServer';
import { API_KEY, MODEL_ID, postExtraction, startTestBackend } from './support/testBackend';

describe('routes', () => {
  it('answers GET /health', async () => {
    const backend = await startTestBackend();
    const response = await fetch(`${backend.url}/health`);
    expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
  });

  it('answers an unknown path with 404', async () => {
    const backend = await startTestBackend();
    const response = await fetch(`${backend.url}/unknown`);
    expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
  });

  it('returns the detected layout and the model ID', async () => {
    const backend = await startTestBackend();
    const { status, body } = await postExtraction(backend.url);
    expect([status, body]).toEqual([200, { ...LAYOUT, sourceModel: MODEL_ID }]);
  });

  it('drops properties that the model adds to the layout', async () => {
    const content = buildAnswer({ employeeName: 'Erika Mustermann' });
    const backend = await startTestBackend({
      modelResponder: createResponder(200, buildCompletion({ content })),
    });
    expect((await postExtraction(backend.url)).body).not.toHaveProperty('employeeName');
  });
});

describe('model request', () => {
  async function captureModelRequest(request = buildRequest()) {
    const backend = await startTestBackend();
    await postExtraction(backend.url, request);
    const modelRequest = backend.modelRequests[0]!;
    return { ...modelRequest, body: JSON.parse(modelRequest.body) };
  }

  it('goes to the chat completions path with the bearer key', async () => {
    expect(await captureModelRequest()).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: `Bearer ${API_KEY}` },
    });
  });

  it('asks the configured model for a bounded, unstored, strict JSON answer', async () => {
    expect((await captureModelRequest()).body).toMatchObject({
      model: MODEL_ID,
      store: false,
      max_completion_tokens: 4000,
      response_format: { type: 'json_schema', json_schema: { strict: true } },
    });
  });

  it('holds only the language and the photo in the user message', async () => {
    const request = buildRequest();
    const { body } = await captureModelRequest({ ...request, language: 'en' });
    expect(body.messages[1].content).toEqual([
      { type: 'text', text: "The user's language is English." },
      { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${request.imageBase64}` } },
    ]);
  });

  it('asks for printed labels and forbids filled-in values', async () => {
    const { body } = await captureModelRequest();
    expect(body.messages[0].content).toContain(
      'printed labels only. Never report filled-in values',
    );
  });

  it('lets the model answer that the photo is not a timesheet', async () => {
    const { body } = await captureModelRequest();
    expect(body.response_format.json_schema.schema.properties.isTimesheet).toEqual({
      type: 'boolean',
    });
  });
});
