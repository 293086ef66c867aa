import type { File } from 'h5wasm';
import { MINUTE, SECOND } from '../../core/clock';
import { wrapLongitude } from '../../core/geo';
import type { Flash } from '../../core/lightning';

const HDF5_SIGNATURE = '\x89HDF';
/** In the library's own file system, which is in memory. */
const SCRATCH_PATH = '/flashes.nc';
const UNSIGNED_FILL = 0xffff;

const unreadable = (what: string) =>
  new Error(`The GLM file is cut short, corrupt or of another product: ${what} cannot be read`);

function variable(file: File, name: string) {
  const dataset = file.get(name);
  if (!dataset || !('value' in dataset)) throw unreadable(name);
  const { attrs, shape } = dataset;
  const stored = shape?.[0] === 0 ? new Float32Array() : dataset.value;
  if (!ArrayBuffer.isView(stored)) throw unreadable(name);
  const scale = Number(attrs.scale_factor?.value ?? 1);
  const offset = Number(attrs.add_offset?.value ?? 0);
  // netCDF's classic types have no unsigned 16 bits, so an attribute says how to read them.
  const isUnsigned = stored instanceof Int16Array && attrs._Unsigned?.value === 'true';
  const values = Array.from(stored as Float32Array, (raw) =>
    isUnsigned && (raw & 0xffff) === UNSIGNED_FILL
      ? NaN
      : (isUnsigned ? raw & 0xffff : raw) * scale + offset,
  );
  return { values, units: String(attrs.units?.value) };
}

function flashesIn(file: File): Flash[] {
  const lats = variable(file, 'flash_lat').values;
  const lons = variable(file, 'flash_lon').values;
  const offsets = variable(file, 'flash_time_offset_of_first_event');
  const start = Date.parse(String(file.attrs.time_coverage_start?.value));
  if (Number.isNaN(start)) throw unreadable('its start time');
  const unit = offsets.units.startsWith('milli') ? 1 : SECOND;
  return lats
    .map((lat, i) => ({
      time: start + Math.round((offsets.values[i] ?? NaN) * unit),
      lat,
      lon: wrapLongitude(lons[i] ?? NaN),
    }))
    .filter(
      ({ time, lat, lon }) =>
        Math.abs(time - start) < 2 * MINUTE && Math.abs(lat) <= 90 && lon <= 180,
    );
}

/** The flashes of one Level 2 file from a GOES Geostationary Lightning Mapper. */
export async function readGlm(bytes: Uint8Array): Promise<Flash[]> {
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== HDF5_SIGNATURE) {
    throw new Error('Not a GLM file: it is not netCDF-4');
  }
  const hdf5 = await import('h5wasm');
  const library = await hdf5.ready;
  library.activate_throwing_error_handler();
  library.FS.writeFile(SCRATCH_PATH, bytes);
  let file: File | undefined;
  try {
    file = new hdf5.File(SCRATCH_PATH, 'r');
    return flashesIn(file);
  } catch (error) {
    throw error instanceof Error && error.message.includes('GLM')
      ? error
      : unreadable('its contents');
  } finally {
    library.FS.unlink(SCRATCH_PATH);
    file?.close();
  }
}
