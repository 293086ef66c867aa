import { toIso } from '../../core/clock';
import type { BucketObject } from '../../server/providers/s3';

/** Answers a ListObjectsV2 request as S3 would, for a bucket that holds these objects. */
export function bucketListing(url: URL, objects: BucketObject[], pageSize = 1000): Response {
  const query = url.searchParams;
  const prefix = query.get('prefix') ?? '';
  const delimiter = query.get('delimiter');
  const token = query.get('continuation-token');
  const after = token ? atob(token) : (query.get('start-after') ?? '');

  const entries = new Map<string, string>();
  for (const { key, size, modifiedAt } of objects) {
    if (!key.startsWith(prefix)) continue;
    const folder = delimiter ? key.slice(0, key.indexOf(delimiter, prefix.length) + 1) : '';
    entries.set(
      folder || key,
      folder
        ? `<CommonPrefixes><Prefix>${folder}</Prefix></CommonPrefixes>`
        : `<Contents><Key>${key}</Key><LastModified>${toIso(modifiedAt)}</LastModified>` +
            `<ETag>&quot;0&quot;</ETag><Size>${size}</Size></Contents>`,
    );
  }
  const names = [...entries.keys()].filter((name) => name > after).sort();
  const page = names.slice(0, pageSize);
  const isTruncated = names.length > pageSize;
  const next = `<NextContinuationToken>${btoa(page.at(-1) ?? '')}</NextContinuationToken>`;
  return new Response(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">' +
      `<Prefix>${prefix}</Prefix><KeyCount>${page.length}</KeyCount>` +
      `<IsTruncated>${isTruncated}</IsTruncated>${isTruncated ? next : ''}` +
      `${page.map((name) => entries.get(name)).join('')}</ListBucketResult>`,
    { headers: { 'Content-Type': 'application/xml' } },
  );
}
