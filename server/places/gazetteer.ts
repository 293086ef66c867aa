import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { assetPath } from '../platform/assets';

export interface Region {
  /** "OK, United States" */
  label: string;
  /** Every folded way to write it after a town's name. */
  spellings: string[];
}

/** Stored by column, which loads several times faster than 200,000 objects would. */
export interface Gazetteer {
  /** From south to north. */
  towns: {
    name: string[];
    lat: number[];
    lon: number[];
    population: number[];
    elevationM: (number | null)[];
    region: number[];
    zone: number[];
    /** 1 for a part of a larger town. */
    isDistrict: number[];
    regions: Region[];
    zones: string[];
  };
  /** Folded names in sorted order. An alias is a name in another language, or a nickname. */
  names: { key: string[]; town: number[]; isAlias: number[] };
  zipCodes: Record<string, [name: string, state: string, lat: number, lon: number]>;
}

export const gazetteerPath = (part: keyof Gazetteer) => assetPath('places', `${part}.json.br`);

const loaded: Partial<Gazetteer> = {};

export const gazetteer = <Part extends keyof Gazetteer>(part: Part): Gazetteer[Part] =>
  (loaded[part] ??= JSON.parse(brotliDecompressSync(readFileSync(gazetteerPath(part))).toString()));
