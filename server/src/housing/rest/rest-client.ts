import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import type { z } from 'zod';
import type { HousingAdapterOptions, Page, Photo } from '../housing-adapter';
import type { RestConfig } from '../housing-config';
import { HousingError } from '../housing-error';
import { readAllPages } from '../paging';
import {
  sendUpstreamRequest,
  type UpstreamResponse,
} from '../upstream-request';
import { parseJsonResponse, parsePhotoResponse } from '../upstream-response';

interface RestRequest {
  path: string;
  query?: ParsedUrlQueryInput;
  /** A request with a `body` is a POST. */
  body?: object;
}

/** The API denies a record in JSON, so an HTML page says nothing about the user's rights. */
function isFirewallDenial({ status, headers }: UpstreamResponse): boolean {
  return (
    status === 403 && String(headers['content-type']).includes('text/html')
  );
}

export class RestClient {
  constructor(private readonly options: HousingAdapterOptions<RestConfig>) {}

  async readJson<Body>(
    request: RestRequest,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const response = await this.sendRequest(request, 'application/json');
    return parseJsonResponse(response, schema);
  }

  readList<Item>(
    request: RestRequest,
    pageSchema: z.ZodType<Page<Item>>,
  ): Promise<Item[]> {
    return readAllPages(range =>
      this.readJson(
        { ...request, query: { ...request.query, ...range } },
        pageSchema,
      ),
    );
  }

  async readPhoto(request: RestRequest): Promise<Photo | null> {
    return parsePhotoResponse(await this.sendRequest(request, 'image/*'));
  }

  private async sendRequest(
    { path, query, body }: RestRequest,
    accept: string,
  ) {
    const { config, user, signal } = this.options;
    const queryString = query ? `?${stringify(query)}` : '';
    const response = await sendUpstreamRequest(
      config.baseUrl + path + queryString,
      {
        method: body ? 'POST' : 'GET',
        headers: {
          accept,
          authorization: `Bearer ${user.credential}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal,
      },
    );
    if (isFirewallDenial(response)) {
      throw new HousingError(
        'upstream_error',
        'Housing system responded with status 403 and an HTML page',
      );
    }
    return response;
  }
}
