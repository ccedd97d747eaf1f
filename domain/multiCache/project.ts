import {z} from 'zod';
import {ACCENT_MODES} from '../ciphers/letterValues';
import {LENGTH_UNITS} from '../geodesy/units';
import {
  MAX_EXPRESSION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_STAGE_COUNT,
  MAX_TEMPLATE_LENGTH,
  MAX_WORD_SOURCE_LENGTH,
} from './limits';
import {VARIABLE_NAMES} from './variables';

export const WORD_METHODS = [
  'letterSum',
  'digitSum',
  'digitalRoot',
  'length',
] as const;
export type WordMethod = (typeof WORD_METHODS)[number];

export const STAGE_KINDS = ['template', 'projection'] as const;

const idSchema = z.string().min(1).max(64);
const variableNameSchema = z.enum(VARIABLE_NAMES);
const templateSchema = z.string().max(MAX_TEMPLATE_LENGTH);
const expressionSchema = z.string().max(MAX_EXPRESSION_LENGTH);

/**
 * The text of the reading picked for a result without three decimals. It
 * applies only while the result still offers that reading.
 */
const pickedReadingSchema = z.string();

const wordSourceSchema = z.object({
  text: z.string().max(MAX_WORD_SOURCE_LENGTH),
  method: z.enum(WORD_METHODS),
  accentMode: z.enum(ACCENT_MODES).optional(),
});

/** A stage keeps the fields of both kinds, so that switching loses no text. */
const stageSchema = z.object({
  id: idSchema,
  /** An unnamed stage is shown by its number. */
  name: z.string().max(MAX_NAME_LENGTH),
  kind: z.enum(STAGE_KINDS),
  template: templateSchema,
  pickedReading: pickedReadingSchema.optional(),
  /** The earlier stage from which a projection starts. */
  originStageId: idSchema.nullable(),
  /** In degrees from true north. */
  bearingFormula: expressionSchema,
  distanceFormula: expressionSchema,
  distanceUnit: z.enum(LENGTH_UNITS),
});

export const projectSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  /** The formula of the final. */
  template: templateSchema,
  variables: z.partialRecord(variableNameSchema, z.number().nullable()),
  /** Milliseconds since the Unix epoch. */
  createdAt: z.number(),
  updatedAt: z.number(),
  /** The text typed for each variable, such as `12×` or `042`. */
  variableInputs: z
    .partialRecord(variableNameSchema, expressionSchema)
    .optional(),
  questions: z
    .partialRecord(variableNameSchema, z.string().max(MAX_QUESTION_LENGTH))
    .optional(),
  wordSources: z.partialRecord(variableNameSchema, wordSourceSchema).optional(),
  stages: z.array(stageSchema).max(MAX_STAGE_COUNT).optional(),
  pickedReading: pickedReadingSchema.optional(),
});

export type WordSource = z.infer<typeof wordSourceSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type MultiCacheProject = z.infer<typeof projectSchema>;

/** Returns a project in which every field that `fields` omits is empty. */
export function createProject(
  fields: Pick<MultiCacheProject, 'id' | 'name' | 'createdAt'> &
    Partial<MultiCacheProject>,
): MultiCacheProject {
  return {
    notes: '',
    template: '',
    variables: Object.fromEntries(VARIABLE_NAMES.map(name => [name, null])),
    updatedAt: fields.createdAt,
    ...fields,
  };
}

/** Returns a stage in which every field that `fields` omits is empty. */
export function createStage(fields: Pick<Stage, 'id'> & Partial<Stage>): Stage {
  return {
    name: '',
    kind: 'template',
    template: '',
    originStageId: null,
    bearingFormula: '',
    distanceFormula: '',
    distanceUnit: 'm',
    ...fields,
  };
}
