import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { ProviderError, type HttpClient, type RequestOptions } from '../platform/httpClient';

const MAX_PAGES = 100;

const parser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => name === 'Contents' || name === 'CommonPrefixes',
  // Each holds two entities, which a full page would count against the parser's limit.
  stopNodes: ['*.ETag'],
});

const pageSchema = z.object({
  ListBucketResult: z.object({
    IsTruncated: z.stringbool(),
    NextContinuationToken: z.string().optional(),
    Contents: z
      .array(z.object({ Key: z.string(), Size: z.coerce.number(), LastModified: z.string() }))
      .default([]),
    CommonPrefixes: z.array(z.object({ Prefix: z.string() })).default([]),
  }),
});

export interface BucketObject {
  key: string;
  size: number;
  modifiedAt: number;
}

export interface Listing {
  /** In the order of their keys as text: 10 comes before 2. */
  objects: BucketObject[];
  /** With a delimiter: the "folders" under the prefix. */
  prefixes: string[];
}

function parsePage(url: string, xml: string) {
  try {
    return pageSchema.parse(parser.parse(xml)).ListBucketResult;
  } catch {
    throw new ProviderError(url, 'the reply is not a bucket listing');
  }
}

/** Every page of a public bucket's ListObjectsV2. */
export async function listBucket(
  http: HttpClient,
  bucketUrl: string,
  { prefix, delimiter, startAfter }: { prefix: string; delimiter?: string; startAfter?: string },
  options?: RequestOptions,
): Promise<Listing> {
  const query = new URLSearchParams({ 'list-type': '2', prefix });
  if (delimiter) query.set('delimiter', delimiter);
  if (startAfter) query.set('start-after', startAfter);

  const listing: Listing = { objects: [], prefixes: [] };
  for (let count = 0; count < MAX_PAGES; count++) {
    const url = `${bucketUrl}/?${query}`;
    const page = parsePage(url, await http.text(url, options));
    for (const { Key, Size, LastModified } of page.Contents) {
      listing.objects.push({ key: Key, size: Size, modifiedAt: Date.parse(LastModified) });
    }
    listing.prefixes.push(...page.CommonPrefixes.map(({ Prefix }) => Prefix));
    if (!page.IsTruncated) return listing;
    if (!page.NextContinuationToken) throw new ProviderError(url, 'the listing breaks off');
    query.set('continuation-token', page.NextContinuationToken);
  }
  throw new ProviderError(bucketUrl, `the listing is over ${MAX_PAGES} pages`);
}
