import type { CampusResident } from '../../seed/campus';
import { createIndex, type Index } from '../create-index';
import { compileCriteria } from './compile-criteria';
import type { Criteria } from './parse-select-body';

export interface Row {
  /** The resident to whom an Entry or Booking row belongs. */
  resident?: CampusResident;
  values: Record<string, unknown>;
}

export function isIdField(field: string): boolean {
  return field.includes('ID');
}

/** An in-memory table with an index on each ID field. */
export class Table {
  readonly fields: string[];
  private readonly indexesByField: Map<string, Index<Row>>;

  constructor(
    readonly name: string,
    private readonly rows: Row[],
  ) {
    this.fields = Object.keys(rows[0]?.values ?? {});
    this.indexesByField = new Map(
      this.fields
        .filter(isIdField)
        .map(field => [
          field,
          createIndex(rows, row => [String(row.values[field])]),
        ]),
    );
  }

  findRows(criteria: Criteria): Row[] {
    const indexedRows = this.findIndexedRows(criteria);
    const candidates = indexedRows ? [...new Set(indexedRows)] : this.rows;
    return candidates.filter(compileCriteria(criteria));
  }

  /** Returns a superset of the matches, or undefined when `criteria` needs a scan. */
  private findIndexedRows(criteria: Criteria): Row[] | undefined {
    if ('field' in criteria) {
      const index = this.indexesByField.get(criteria.field);
      return index && ['Equals', 'In'].includes(criteria.operator)
        ? criteria.value.split(',').flatMap(index)
        : undefined;
    }
    const results = criteria.operands.map(operand =>
      this.findIndexedRows(operand),
    );
    if (criteria.relationship === 'And') {
      return results.find(rows => rows !== undefined);
    }
    return results.every(rows => rows !== undefined)
      ? results.flat()
      : undefined;
  }
}
