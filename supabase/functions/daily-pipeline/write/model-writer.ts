import * as z from 'zod/mini';
import {
  countWords,
  type Question,
  READ_WORDS,
  REMEMBER_FACTS,
} from '../../_shared/study/layers.ts';
import { FEWEST_QUESTIONS } from '../check/check-topic.ts';
import type { TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { chatMessages } from './model-prompt.ts';
import { chanceFrom } from './questions/chance.ts';
import { splitSentences } from './text/split.ts';

const DEFAULT_TIMEOUT_SECONDS = 60;
const MAX_REPLY_BYTES = 200_000;
const MAX_REPLY_TOKENS = 3_000;
const MAX_REASON_CHARACTERS = 200;
const MOST_QUESTIONS = 5;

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

const ModelAngle = z.object({ whyAngle: z.string(), sampleQuestion: ModelQuestion });

/** A server holds its model to this schema, so it asks for all that a schema can. */
const topicSchemaFor = ({ placements }: WritingBrief) =>
  z.object({
    title: z.string(),
    readText: z.string(),
    understandText: z.string(),
    rememberFacts: z
      .array(z.string())
      .check(z.minLength(REMEMBER_FACTS.min), z.maxLength(REMEMBER_FACTS.max)),
    angles: z.object(Object.fromEntries(placements.map(({ examId }) => [examId, ModelAngle]))),
    questions: z
      .array(ModelQuestion)
      .check(z.minLength(FEWEST_QUESTIONS), z.maxLength(MOST_QUESTIONS)),
  });

const Choice = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.nullish(z.string()),
});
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

/** Models count words badly, and are asked to put the least important last. */
const withinReadLimit = (text: string): string =>
  splitSentences(text)
    .filter((_, at, all) => countWords(all.slice(0, at + 1).join(' ')) <= READ_WORDS.max)
    .join(' ');

function toDraft(
  topic: z.infer<ReturnType<typeof topicSchemaFor>>,
  { event, placements }: WritingBrief,
): TopicDraft {
  return {
    ...topic,
    readText: withinReadLimit(topic.readText),
    eventDate: event.releases[0].publishedAt.slice(0, 10),
    questions: topic.questions.map(toQuestion),
    angles: placements.flatMap(({ examId }) => {
      const angle = topic.angles[examId];
      return angle ? { ...angle, examId, sampleQuestion: toQuestion(angle.sampleQuestion) } : [];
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
      const schema = topicSchemaFor(brief);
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
          temperature: 0.2,
          max_tokens: MAX_REPLY_TOKENS,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'topic', schema: z.toJSONSchema(schema) },
          },
        }),
      });
      const reply = await new Response(
        response.body?.pipeThrough(limitedTo(MAX_REPLY_BYTES)),
      ).text();
      if (!response.ok)
        throw new Error(
          `The model's server answered ${response.status}: ${reply.slice(0, MAX_REASON_CHARACTERS)}`,
        );
      const [{ message, finish_reason }] = parseJson(
        Completion,
        reply,
        "The model's reply",
      ).choices;
      if (finish_reason === 'length') throw new Error('The model ran out of tokens or of context.');
      return toDraft(parseJson(schema, message.content, "The model's topic"), brief);
    },
  };
}
