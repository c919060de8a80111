import { z } from 'zod';
import {
  MAX_PAGE_SIZE,
  type HousingAdapterOptions,
  type Page,
  type PageRange,
  type Photo,
} from '../housing-adapter';
import type { StarRezConfig } from '../housing-config';
import {
  catchForbidden,
  hasUpstreamStatus,
  HousingError,
} from '../housing-error';
import { readAllPages } from '../paging';
import {
  sendUpstreamRequest,
  type UpstreamResponse,
} from '../upstream-request';
import {
  decodeJsonBody,
  parseJsonResponse,
  parsePhotoResponse,
} from '../upstream-response';
import {
  buildSelectBody,
  type Criteria,
  type SelectQuery,
} from './select-body';
import { entryTable, type Table } from './starrez-tables';

const LOGIN_PAGE_PATTERN = /\/(log|sign)-?[io]n/i;

const errorBodySchema = z.array(z.object({ description: z.string() })).min(1);

/** A 404 with any other body means that `baseUrl` is wrong. */
function isEmptyResult(response: UpstreamResponse): boolean {
  return (
    response.status === 404 &&
    errorBodySchema.safeParse(decodeJsonBody(response)).success
  );
}

function isLoginRedirect({ status, headers }: UpstreamResponse): boolean {
  return (
    status >= 300 &&
    status < 400 &&
    LOGIN_PAGE_PATTERN.test(String(headers.location))
  );
}

/** Requests only the read-only `select` and `photo` paths. */
export class StarRezClient {
  constructor(private readonly options: HousingAdapterOptions<StarRezConfig>) {}

  async canReadTable({ name, idField }: Table): Promise<boolean> {
    const rowsSchema = z.array(z.object({ [idField]: z.int() }));
    const probe = this.selectRows(
      { name, idField, fields: [idField], rowsSchema },
      { criteria: [], offset: 0, pageSize: 1 },
    );
    return (await catchForbidden(probe)) !== undefined;
  }

  async selectPage<Row>(
    table: Table<Row>,
    criteria: Criteria[],
    { offset, limit }: PageRange,
  ): Promise<Page<Row>> {
    // StarRez reports no total, so one extra row reveals the next page.
    const pageSize = Math.min(limit + 1, MAX_PAGE_SIZE);
    const rows = await this.detectInvalidToken(
      this.selectRows(table, { criteria, offset, pageSize }),
    );
    return { items: rows.slice(0, limit), hasMore: rows.length >= pageSize };
  }

  selectAll<Row>(table: Table<Row>, criteria: Criteria[]): Promise<Row[]> {
    return readAllPages(range => this.selectPage(table, criteria, range));
  }

  readPhoto(entryId: number, maxPixels: number): Promise<Photo | null> {
    const path = `/photo/Entry/${entryId}/${maxPixels}`;
    return this.detectInvalidToken(
      this.sendRequest(path, 'image/jpeg').then(parsePhotoResponse),
    );
  }

  /**
   * A tenant may answer an expired token with 403. The `Entry` probe succeeded
   * at sign-in, so its failure distinguishes that case from a denied record.
   */
  private async detectInvalidToken<Result>(operation: Promise<Result>) {
    try {
      return await operation;
    } catch (error) {
      if (
        hasUpstreamStatus(error, 403) &&
        !(await this.canReadTable(entryTable))
      ) {
        throw new HousingError(
          'unauthorized',
          'StarRez denied the Entry probe',
        );
      }
      throw error;
    }
  }

  private async selectRows<Row>(table: Table<Row>, query: SelectQuery) {
    const response = await this.sendRequest(
      `/select/${table.name}`,
      'application/json',
      buildSelectBody(table, query),
    );
    return isEmptyResult(response)
      ? []
      : parseJsonResponse(response, table.rowsSchema);
  }

  private async sendRequest(path: string, accept: string, body?: string) {
    const { config, user, signal } = this.options;
    const credentials = Buffer.from(`${user.username}:${user.credential}`);
    const response = await sendUpstreamRequest(config.baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        accept,
        authorization: `Basic ${credentials.toString('base64')}`,
        ...(body && { 'content-type': 'text/xml; charset=utf-8' }),
      },
      body,
      signal,
    });
    if (isLoginRedirect(response)) {
      throw new HousingError(
        'unauthorized',
        'StarRez redirected to a login page',
      );
    }
    return response;
  }
}
