const stampTime = (day: string, clock: string): number =>
  Date.parse(`${day}${clock}`.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z'));

/** "20210625-075154", with the separator given. */
export const stampOf = (time: number, separator: string): string =>
  new Date(time).toISOString().slice(0, 19).replace(/[-:]/g, '').replace('T', separator);

export interface ChunkName {
  volumeStart: number;
  /** From 1. */
  number: number;
  isLast: boolean;
}

/** Reads the end of a key such as KDFX/602/20190510-143508-028-I. */
export function parseChunkName(key: string): ChunkName | null {
  const [, day = '', clock = '', number, kind] =
    /(?:^|\/)(\d{8})-(\d{6})-(\d{3})-([SIE])$/.exec(key) ?? [];
  const volumeStart = stampTime(day, clock);
  if (Number.isNaN(volumeStart)) return null;
  return { volumeStart, number: Number(number), isLast: kind === 'E' };
}

/** An archive key up to its version suffix: 2021/06/25/KLOT/KLOT20210625_075154. */
export function archiveKeyOf(siteId: string, time: number): string {
  const day = new Date(time).toISOString().slice(0, 10).replaceAll('-', '/');
  return `${day}/${siteId}/${siteId}${stampOf(time, '_')}`;
}

/** Null for what is not a volume: model data (_MDM) and bundles (.tar) lie beside them. */
export function archiveTimeOf(key: string): number | null {
  const [, day = '', clock = ''] = /(\d{8})_(\d{6})(?:_V\d\d)?(?:\.gz)?$/.exec(key) ?? [];
  return stampTime(day, clock) || null;
}
