import * as z from 'zod/mini';
import type { Question } from '../../_shared/study/layers.ts';
import type { TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { chatMessages } from './model-prompt.ts';
import { chanceFrom } from './questions/chance.ts';

const DEFAULT_TIMEOUT_SECONDS = 60;
const MAX_REPLY_BYTES = 200_000;

const Settings = z.object({
  WRITER_MODEL_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
  WRITER_MODEL_NAME: z.optional(z.string()),
  WRITER_MODEL_KEY: z.optional(z.string()),
  WRITER_MODEL_TIMEOUT_SECONDS: z.optional(
    z.coerce
      .number('must be a number')
      .check(z.positive('must be above 0'), z.lte(120, 'may be 120 at most')),
  ),
});

const ModelQuestion = z.object({
  stem: z.string(),
  answer: z.string(),
  wrongOptions: z.array(z.string()).check(z.length(3)),
  explanation: z.string(),
});

const ModelTopic = z.object({
  title: z.string(),
  readText: z.string(),
  understandText: z.string(),
  rememberFacts: z.array(z.string()),
  angles: z.array(
    z.object({ examId: z.string(), whyAngle: z.string(), sampleQuestion: ModelQuestion }),
  ),
  questions: z.array(ModelQuestion),
});

const Choice = z.object({ message: z.object({ content: z.string() }) });
const Completion = z.object({ choices: z.tuple([Choice], Choice) });

function parse<Shape>(schema: z.ZodMiniType<Shape>, value: unknown, what: string): Shape {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`${what} can't be used: ${faults.join('; ')}`);
}

function fromJson(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${what} is not JSON.`, { cause });
  }
}

const parseJson = <Shape>(schema: z.ZodMiniType<Shape>, text: string, what: string): Shape =>
  parse(schema, fromJson(text, what), what);

function limitedTo(maxBytes: number): TransformStream<Uint8Array, Uint8Array> {
  let bytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw new Error(`The model's reply is over ${maxBytes} bytes.`);
      controller.enqueue(chunk);
    },
  });
}

/** Models favour some positions for the answer, so the options are placed here. */
function toQuestion({
  stem,
  answer,
  wrongOptions,
  explanation,
}: z.infer<typeof ModelQuestion>): Question {
  const options = chanceFrom(stem).shuffled([answer, ...wrongOptions]);
  return { stem, options, correctIndex: options.indexOf(answer), explanation };
}

function toDraft(
  topic: z.infer<typeof ModelTopic>,
  { event, placements }: WritingBrief,
): TopicDraft {
  return {
    ...topic,
    eventDate: event.releases[0].publishedAt.slice(0, 10),
    questions: topic.questions.map(toQuestion),
    angles: placements.map(({ examId }) => {
      const angle = topic.angles.find((written) => written.examId === examId);
      if (!angle) throw new Error(`The model wrote no angle for ${examId}.`);
      return { examId, whyAngle: angle.whyAngle, sampleQuestion: toQuestion(angle.sampleQuestion) };
    }),
  };
}

/** The writer for an operator's own chat-completions server, when `WRITER_MODEL_URL` names one. */
export function modelWriterFromSettings(
  env: Record<string, string | undefined>,
): TopicWriter | undefined {
  const given = Object.fromEntries(
    Object.keys(Settings.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  if (!given.WRITER_MODEL_URL) return undefined;
  const settings = parse(Settings, given, 'The model settings');
  const address = settings.WRITER_MODEL_URL.replace(/(?:\/chat\/completions)?\/*$/, '');
  const timeoutMs = Math.ceil(
    (settings.WRITER_MODEL_TIMEOUT_SECONDS ?? DEFAULT_TIMEOUT_SECONDS) * 1000,
  );

  return {
    name: 'model',
    async write(brief) {
      const response = await fetch(`${address}/chat/completions`, {
        method: 'POST',
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
        headers: {
          'content-type': 'application/json',
          ...(settings.WRITER_MODEL_KEY && {
            authorization: `Bearer ${settings.WRITER_MODEL_KEY}`,
          }),
        },
        body: JSON.stringify({
          model: settings.WRITER_MODEL_NAME,
          messages: chatMessages(brief),
          temperature: brief.attempt === 'retry' ? 0.7 : 0.2,
          max_tokens: 3_000,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'topic', schema: z.toJSONSchema(ModelTopic) },
          },
        }),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`The model's server answered ${response.status}.`);
      }
      const reply = await new Response(
        response.body?.pipeThrough(limitedTo(MAX_REPLY_BYTES)),
      ).text();
      const { content } = parseJson(Completion, reply, "The model's reply").choices[0].message;
      return toDraft(parseJson(ModelTopic, content, "The model's topic"), brief);
    },
  };
}
