import { z } from 'zod';
import { ApiError } from '../apiError';
import type { BackendConfig } from '../config';

/** Bounds the cost of one call. Reasoning models count their reasoning tokens against it. */
const MAX_COMPLETION_TOKENS = 4000;

export interface ModelPrompt {
  systemText: string;
  userText: string;
  jpegBase64: string;
  answerJsonSchema: object;
}

export interface ModelClient {
  readonly modelId: string;
  /** Resolves to the model's answer as parsed, unvalidated JSON. Rejects with an ApiError. */
  requestAnswer(prompt: ModelPrompt, signal: AbortSignal): Promise<unknown>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function buildRequestBody(modelId: string, prompt: ModelPrompt) {
  return {
    model: modelId,
    store: false,
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: prompt.answerJsonSchema },
    },
    messages: [
      { role: 'system', content: prompt.systemText },
      {
        role: 'user',
        content: [
          { type: 'text', text: prompt.userText },
          { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${prompt.jpegBase64}` } },
        ],
      },
    ],
  };
}

function parseJson(text: string, sourceName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('model_answer_invalid', `${sourceName} is not valid JSON`);
  }
}

function parseAnswer(responseText: string): unknown {
  const completion = completionSchema.safeParse(parseJson(responseText, 'model response body'));
  if (!completion.success) {
    throw new ApiError('model_answer_invalid', 'model response body is not a chat completion');
  }

  const [{ finish_reason: finishReason, message }] = completion.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ApiError('model_refused', 'model refused the request');
  }
  if (finishReason !== 'stop') {
    throw new ApiError(
      'model_answer_invalid',
      'model answer is incomplete: finish_reason is not stop',
    );
  }
  return parseJson(message.content ?? '', 'message.content');
}

/** Creates a client for an OpenAI-compatible chat completions endpoint. */
export function createModelClient(config: BackendConfig): ModelClient {
  const endpointUrl = `${config.MODEL_BASE_URL.replace(/\/+$/, '')}/chat/completions`;

  async function postPrompt(prompt: ModelPrompt, signal: AbortSignal) {
    const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
    try {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${config.MODEL_API_KEY}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(buildRequestBody(config.MODEL_ID, prompt)),
        // The user's consent covers the configured provider only.
        redirect: 'manual',
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      return { status: response.status, text: await response.text() };
    } catch {
      if (signal.aborted) throw new ApiError('client_disconnected', 'model request was cancelled');
      if (timeoutSignal.aborted) {
        throw new ApiError('model_timeout', `model request exceeded ${config.MODEL_TIMEOUT_MS} ms`);
      }
      throw new ApiError('model_failed', 'connection to the model endpoint failed');
    }
  }

  return {
    modelId: config.MODEL_ID,
    async requestAnswer(prompt, signal) {
      const { status, text } = await postPrompt(prompt, signal);
      if (status !== 200)
        throw new ApiError('model_failed', `model endpoint returned status ${status}`);
      return parseAnswer(text);
    },
  };
}
