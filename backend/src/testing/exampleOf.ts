/** The part of JSON Schema that the OpenAPI document uses. */
export interface JsonSchema {
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  minItems?: number;
  minimum?: number;
  format?: string;
}

const FORMATTED_TEXT: Record<string, string> = {
  uuid: '00000000-0000-4000-8000-000000000000',
  date: '2026-03-14',
  'date-time': '2026-03-14T12:00:00Z',
};

/** A value of the schema's shape with `id` for all its free text, to ask for whatever that id names. */
export function exampleOf(schema: JsonSchema, id: string): unknown {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return exampleOf(choice, id);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, exampleOf(schema.properties?.[name] ?? {}, id)]),
      );
    case 'array':
      return (schema.prefixItems ?? Array(schema.minItems || 1).fill(schema.items ?? {})).map((item) =>
        exampleOf(item, id),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' && id.length === 36 ? id : (FORMATTED_TEXT[schema.format ?? ''] ?? id);
  }
}
