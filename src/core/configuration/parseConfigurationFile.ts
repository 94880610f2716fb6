import { z } from 'zod';
import type { PickedFile } from '../common/systemServices';
import type { Configuration } from './Configuration';
import { ConfigurationError, MAX_LISTED_PROBLEM_COUNT } from './ConfigurationError';
import {
  countUtf8Bytes,
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_SIZE_MB,
  SCHEMA_VERSION,
} from './fileFormat';
import { findConflicts } from './findConflicts';
import { keepPairings } from './keepPairings';
import { formatRecordLabel } from './problemText';
import { deviceSchema } from './schemas/deviceSchema';
import { measurementSchema } from './schemas/measurementSchema';
import { profileSchema } from './schemas/profileSchema';
import { ruleSchema } from './schemas/ruleSchema';
import { parseRecord, validateRecord } from './validateRecord';

interface ImportOptions {
  /** Supplies the pairings that imported devices keep. */
  current: Configuration;
  generateId(): string;
}

type JsonObject = Record<string, unknown>;

const OTHER_FORMAT_TEXT =
  'This is not a Scan Browser configuration. Choose a .json file that was exported from Settings.';
const WRONG_START_TEXT =
  'The file must start with {. Remove comments and other text around the { }.';
const INVALID_JSON_TEXT =
  'This file is incomplete or is not valid JSON. Copy it again, or check its commas, quotes and brackets and remove any comments.';

const jsonObjectSchema = z.looseObject({});

const fileSchema = z.strictObject({
  schemaVersion: z.number().pipe(z.literal(SCHEMA_VERSION)).optional(),
  profile: jsonObjectSchema.default({}),
  measurement: jsonObjectSchema.default({}),
  devices: z.array(jsonObjectSchema).default([]),
  rules: z.array(jsonObjectSchema).default([]),
});

// A form drops unknown fields; a file must not, or a misspelled field would take its default.
const strictProfileSchema = profileSchema.strict();
const strictMeasurementSchema = measurementSchema.strict();
const strictDeviceSchema = deviceSchema.strict();
const strictRuleSchema = ruleSchema.strict();

/** Fields of the data model that describe one tablet's state. A file may hold them. */
const IGNORED_FIELDS = {
  profile: ['id', 'kioskPinHash'],
  device: ['bleId', 'state', 'battery', 'lastReadAt'],
  rule: ['order', 'updatedAt'],
};

/** Like `parseConfigurationFile`, and refuses an oversized file without reading it. */
export async function readConfigurationFile(
  file: PickedFile,
  options: ImportOptions,
): Promise<Configuration> {
  assertFileSize(file.byteCount);
  return parseConfigurationFile(await file.readText(), options);
}

/** Returns the configuration that `text` describes. Throws `ConfigurationError` if it is invalid. */
export function parseConfigurationFile(text: string, options: ImportOptions): Configuration {
  const file = parseSections(text);
  const problems: string[] = [];

  /** Returns the record, or adds to `problems` and returns none. */
  function collectRecord<Output>(
    schema: z.ZodType<Output>,
    input: unknown,
    label: string,
  ): Output[] {
    const result = validateRecord(schema, input, label);
    if (result.isValid) return [result.record];
    result.problems.forEach((problem) => problems.push(problem));
    if (problems.length > MAX_LISTED_PROBLEM_COUNT) throw new ConfigurationError(problems);
    return [];
  }

  function addMissingId(input: JsonObject): JsonObject {
    return { ...input, id: input.id ?? options.generateId() };
  }

  const [profile] = collectRecord(
    strictProfileSchema,
    omitFields(file.profile, IGNORED_FIELDS.profile),
    'Profile',
  );
  const [measurement] = collectRecord(strictMeasurementSchema, file.measurement, 'Measurement');
  const devices = file.devices.flatMap((input, index) =>
    collectRecord(
      strictDeviceSchema,
      addMissingId(omitFields(input, IGNORED_FIELDS.device)),
      formatRecordLabel('Device', index, input.name),
    ),
  );
  const rules = file.rules.flatMap((input, index) =>
    collectRecord(
      strictRuleSchema,
      addMissingId(omitFields(input, IGNORED_FIELDS.rule)),
      formatRecordLabel('Rule', index, input.name),
    ),
  );
  if (!profile || !measurement || problems.length > 0) throw new ConfigurationError(problems);

  const configuration = keepPairings({ profile, measurement, devices, rules }, options.current);
  const conflicts = findConflicts(configuration);
  if (conflicts.length > 0) throw new ConfigurationError(conflicts);
  return configuration;
}

function parseSections(text: string): z.output<typeof fileSchema> {
  assertFileSize(countUtf8Bytes(text));
  const json = parseJsonObject(text);
  const fieldNames = Object.keys(json);
  if (fieldNames.length > 0 && !fieldNames.some((name) => Object.hasOwn(fileSchema.shape, name))) {
    throw new ConfigurationError([OTHER_FORMAT_TEXT]);
  }
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > SCHEMA_VERSION) {
    throw new ConfigurationError([
      `This file is from a newer version of Scan Browser (schemaVersion ${json.schemaVersion}). Update the app, then import it again.`,
    ]);
  }
  return parseRecord(fileSchema, json, 'File');
}

function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTE_COUNT) return;
  throw new ConfigurationError([
    `This file is too large. Choose a configuration file of at most ${MAX_FILE_SIZE_MB} MB.`,
  ]);
}

function parseJsonObject(text: string): JsonObject {
  // trim() also removes a byte order mark, which JSON.parse refuses.
  const jsonText = text.trim();
  if (!jsonText.startsWith('{')) {
    const hasSection = Object.keys(fileSchema.shape).some((name) => text.includes(`"${name}":`));
    throw new ConfigurationError([hasSection ? WRONG_START_TEXT : OTHER_FORMAT_TEXT]);
  }
  try {
    return JSON.parse(jsonText);
  } catch (error) {
    const detail = (error as SyntaxError).message.replace(/\s+/g, ' ');
    throw new ConfigurationError([INVALID_JSON_TEXT, detail]);
  }
}

function omitFields(input: JsonObject, fieldNames: readonly string[]): JsonObject {
  const remainingFields = { ...input };
  for (const fieldName of fieldNames) delete remainingFields[fieldName];
  return remainingFields;
}
