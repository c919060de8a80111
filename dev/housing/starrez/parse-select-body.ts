import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const conditionSchema = z.object({
  '#text': z.string(),
  // StarRez rejects an explicit "Equals".
  '@_operator': z
    .enum(['StartsWith', 'EndsWith', 'Contains', 'In', 'GreaterThanOrEqualTo'])
    .optional(),
});

export interface Condition {
  field: string;
  operator:
    NonNullable<z.infer<typeof conditionSchema>['@_operator']> | 'Equals';
  value: string;
}

export type Criteria =
  Condition | { relationship: 'And' | 'Or'; operands: Criteria[] };

export interface SelectRequest {
  criteria: Criteria;
  fields?: string[];
  orderBy?: string;
  offset: number;
  pageSize: number;
}

const elementSchema = z.record(z.string(), z.array(z.unknown()));

const optionSchema = z
  .tuple([conditionSchema])
  .transform(([element]) => element['#text']);

const integerOptionSchema = optionSchema.transform(Number).pipe(z.int().min(0));

const optionsSchema = z.object({
  _relationship: optionSchema.pipe(z.enum(['And', 'Or'])).default('And'),
  _fields: optionSchema.optional(),
  _orderBy: optionSchema.optional(),
  _pageIndex: integerOptionSchema.default(0),
  _pageSize: integerOptionSchema.pipe(z.int().max(1000)).default(1000),
});

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  trimValues: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function parseCondition(field: string, element: unknown): Condition {
  const { '#text': value, '@_operator': operator = 'Equals' } =
    conditionSchema.parse(element);
  return { field, operator, value };
}

function parseCriteria(element: unknown): Criteria {
  const operands = Object.entries(elementSchema.parse(element))
    .filter(([name]) => !(name in optionsSchema.shape))
    .flatMap(([name, children]) =>
      children.map(child =>
        name === '_criteria'
          ? parseCriteria(child)
          : parseCondition(name, child),
      ),
    );
  return { relationship: optionsSchema.parse(element)._relationship, operands };
}

/** Supports the operators and options that Foyer sends, without indentation. */
export function parseSelectBody(tableName: string, xml: string): SelectRequest {
  const root = elementSchema.parse(xmlParser.parse(xml))[tableName]?.[0];
  const options = optionsSchema.parse(root);
  return {
    criteria: parseCriteria(root),
    fields: options._fields?.split(','),
    orderBy: options._orderBy,
    offset: options._pageIndex,
    pageSize: options._pageSize,
  };
}
