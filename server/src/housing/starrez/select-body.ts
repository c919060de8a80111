import XMLBuilder from 'fast-xml-builder';
import type { Table } from './starrez-tables';

export interface Condition {
  field: string;
  /** Absent for equality: StarRez rejects an explicit `Equals`. */
  operator?:
    'StartsWith' | 'EndsWith' | 'Contains' | 'In' | 'GreaterThanOrEqualTo';
  value: string;
}

export type Criteria =
  Condition | { relationship: 'And' | 'Or'; criteria: Criteria[] };

export interface SelectQuery {
  criteria: Criteria[];
  offset: number;
  pageSize: number;
}

const xmlBuilder = new XMLBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

function createTextElement(name: string, text: string | number): object {
  return { [name]: [{ '#text': text }] };
}

function createCriteriaElement(criteria: Criteria): object {
  if ('relationship' in criteria) {
    return {
      _criteria: [
        createTextElement('_relationship', criteria.relationship),
        ...criteria.criteria.map(createCriteriaElement),
      ],
    };
  }
  return {
    ...createTextElement(criteria.field, criteria.value),
    ...(criteria.operator && { ':@': { _operator: criteria.operator } }),
  };
}

export function buildSelectBody(table: Table, query: SelectQuery): string {
  return xmlBuilder.build([
    {
      [table.name]: [
        ...query.criteria.map(createCriteriaElement),
        createTextElement('_fields', table.fields.join(',')),
        createTextElement('_orderBy', table.idField),
        // Despite its name, `_pageIndex` is a row offset.
        createTextElement('_pageIndex', query.offset),
        createTextElement('_pageSize', query.pageSize),
      ],
    },
  ]);
}
