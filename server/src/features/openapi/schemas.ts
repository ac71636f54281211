import {
  applicant,
  application,
  applicationDetail,
  disclosure,
  interview,
} from '@hjs/domain/schemas/application';
import { city } from '@hjs/domain/schemas/city';
import { conversation, message } from '@hjs/domain/schemas/conversation';
import { course, credential } from '@hjs/domain/schemas/credential';
import { errorAnswer } from '@hjs/domain/schemas/error';
import { feed } from '@hjs/domain/schemas/feed';
import { storedFile } from '@hjs/domain/schemas/file';
import { job, jobDetail, recruiterJob } from '@hjs/domain/schemas/job';
import { inboxItem, notificationSettings } from '@hjs/domain/schemas/notification';
import { experience, profile } from '@hjs/domain/schemas/profile';
import { foundJob, savedSearch, savedSearchDetail } from '@hjs/domain/schemas/search';
import { shareLink } from '@hjs/domain/schemas/share-link';
import { signedIn } from '@hjs/domain/schemas/sign-in';
import { user } from '@hjs/domain/schemas/user';
import { z } from 'zod';

const NAMED = {
  applicant,
  application,
  applicationDetail,
  city,
  conversation,
  course,
  credential,
  disclosure,
  errorAnswer,
  experience,
  feed,
  foundJob,
  inboxItem,
  interview,
  job,
  jobDetail,
  message,
  notificationSettings,
  profile,
  recruiterJob,
  savedSearch,
  savedSearchDetail,
  shareLink,
  signedIn,
  storedFile,
  user,
};

export const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

const override: z.core.ToJSONSchemaParams['override'] = ({ zodSchema, jsonSchema }) => {
  // A later release may add fields to any answer.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  // Text that is tidied before its format is checked still has that format.
  if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodStringFormat) {
    jsonSchema.format = zodSchema.out.def.format;
  }
  // The format says it better than zod's long expressions for it.
  if (jsonSchema.format !== undefined) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
};

const embedded = ({ $schema: _dialect, $id: _id, ...schema }: z.core.JSONSchema.BaseSchema) =>
  schema;

export const inlineSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  embedded(z.toJSONSchema(schema, { io, override }));

/** Collects the schemas of answers as components, which refer to each other by name. */
export function createComponents() {
  const registry = z.registry<{ id: string }>();
  for (const [name, schema] of Object.entries(NAMED)) {
    registry.add(schema, { id: capitalized(name) });
  }
  const uri = (id: string) => `#/components/schemas/${id}`;
  return {
    /** `name` serves for a schema that has none yet. */
    refer(schema: z.ZodType, name: string) {
      const id = registry.get(schema)?.id ?? name;
      if (!registry.has(schema)) registry.add(schema, { id });
      return { $ref: uri(id) };
    },
    schemas() {
      const { schemas } = z.toJSONSchema(registry, { uri, override });
      return Object.fromEntries(Object.entries(schemas).map(([id, one]) => [id, embedded(one)]));
    },
  };
}

export type Components = ReturnType<typeof createComponents>;
