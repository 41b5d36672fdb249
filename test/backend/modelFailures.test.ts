import { MAX_HEADER_FIELD_COUNT, MAX_LABEL_LENGTH } from '@contracts/templateExtraction';
import { buildAnswer, buildCompletion, LAYOUT } from './support/builders';
import { createResponder, startMockServer, type Responder } from './support/mockServer';
import { postExtraction, startTestBackend } from './support/testBackend';

async function getFailure(modelResponder: Responder, environment?: Record<string, string>) {
  const backend = await startTestBackend({ modelResponder, environment });
  const { status, body } = await postExtraction(backend.url);
  return [status, body.error?.code];
}

describe('model answer', () => {
  it('maps a photo that is not a timesheet to 422', async () => {
    const content = buildAnswer({ isTimesheet: false, columns: [], headerFields: [] });
    expect(await getFailure(createResponder(200, buildCompletion({ content })))).toEqual([
      422,
      'not_a_timesheet',
    ]);
  });

  it.each([
    ['a refusal', buildCompletion({ content: null, refusal: 'I cannot help with that.' })],
    ['a content filter', buildCompletion({ finishReason: 'content_filter' })],
  ])('maps %s to 422', async (_name, completion) => {
    expect(await getFailure(createResponder(200, completion))).toEqual([422, 'model_refused']);
  });

  it.each([
    ['a truncated answer', buildCompletion({ finishReason: 'length' })],
    ['prose content', buildCompletion({ content: 'The form has three columns.' })],
    ['null content', buildCompletion({ content: null })],
    ['a completion without choices', { choices: [] }],
    ['an HTML body', '<html></html>'],
  ])('maps %s to 502', async (_name, body) => {
    expect(await getFailure(createResponder(200, body))).toEqual([502, 'model_answer_invalid']);
  });

  it.each([
    ['an unknown key', { columns: [{ key: 'rate', label: 'Stundensatz' }] }],
    ['a duplicate key', { columns: [...LAYOUT.columns, { key: 'date', label: 'Tag' }] }],
    ['no columns', { columns: [] }],
    ['a blank label', { columns: [{ key: 'date', label: ' ' }] }],
    ['an overlong label', { columns: [{ key: 'date', label: 'x'.repeat(MAX_LABEL_LENGTH + 1) }] }],
    ['an overlong header field', { headerFields: ['x'.repeat(MAX_LABEL_LENGTH + 1)] }],
    ['too many header fields', { headerFields: Array(MAX_HEADER_FIELD_COUNT + 1).fill('Name') }],
    ['an unknown orientation', { orientation: 'square' }],
  ])('maps a layout with %s to 502', async (_name, overrides) => {
    const completion = buildCompletion({ content: buildAnswer(overrides) });
    expect(await getFailure(createResponder(200, completion))).toEqual([
      502,
      'model_answer_invalid',
    ]);
  });
});

describe('model transport', () => {
  it.each([401, 429, 500, 503])('maps status %i to 502', async (status) => {
    expect(await getFailure(createResponder(status, buildCompletion()))).toEqual([
      502,
      'model_failed',
    ]);
  });

  it('maps a dropped connection to 502', async () => {
    expect(await getFailure((response) => response.destroy())).toEqual([502, 'model_failed']);
  });

  it.each<[string, Responder]>([
    ['never responds', () => {}],
    ['stalls in the response body', (response) => response.write('{')],
  ])('maps a model that %s to 504', async (_name, responder) => {
    expect(await getFailure(responder, { MODEL_TIMEOUT_MS: '300' })).toEqual([
      504,
      'model_timeout',
    ]);
  });

  it('does not follow a redirect with the photo', async () => {
    const redirectTarget = await startMockServer(createResponder(200, buildCompletion()));
    const failure = await getFailure((response) =>
      response.writeHead(307, { Location: redirectTarget.url }).end(),
    );
    expect([failure, redirectTarget.requests]).toEqual([[502, 'model_failed'], []]);
  });
});
