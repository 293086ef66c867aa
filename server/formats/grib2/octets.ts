export class GribError extends Error {
  override name = 'GribError';
}

/** One section of a message. Octets count from 1, as in the WMO's tables. */
export class Section {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  unsigned(octet: number, size = 1): number {
    return this.slice(octet, size).reduce((value, byte) => value * 256 + byte, 0);
  }

  /** GRIB's signed numbers are a sign bit and a magnitude. */
  signed(octet: number, size = 1): number {
    const value = this.unsigned(octet, size);
    const signBit = 2 ** (8 * size - 1);
    return value >= signBit ? signBit - value : value;
  }

  float(octet: number): number {
    this.slice(octet, 4);
    return this.view.getFloat32(octet - 1);
  }

  slice(octet: number, size: number): Uint8Array {
    if (octet - 1 + size > this.bytes.length) {
      throw new GribError(`GRIB section ${this.bytes[4]} is too short for its template`);
    }
    return this.bytes.subarray(octet - 1, octet - 1 + size);
  }
}
