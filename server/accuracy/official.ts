import type { Context } from '../platform/context';
import { ProviderError } from '../platform/httpClient';
import { fetchOfficial } from '../providers/nws/grid';
import { findGridCell } from '../providers/nws/points';
import { forgetCell, saveCell, saveOfficial, type AwaitingOfficial } from './store';

/** Stores the NWS forecast under the time of the station's newest issue. */
export async function freezeOfficial(
  ctx: Context,
  station: AwaitingOfficial,
  signal?: AbortSignal,
) {
  const { db, clock } = ctx;
  const { id: stationId, issuedAt } = station;
  const cell = station.cell ?? (await findGridCell(ctx, station, signal));
  if (!station.cell) await saveCell(db, stationId, cell, clock.now());
  if (!cell) return;
  try {
    const forecast = await fetchOfficial(ctx, cell, issuedAt, signal);
    if (forecast) await saveOfficial(db, { stationId, issuedAt, ...forecast });
    else await saveCell(db, stationId, null, clock.now());
  } catch (error) {
    // Offices redraw their grids now and then.
    if (error instanceof ProviderError && error.status === 404) await forgetCell(db, stationId);
    throw error;
  }
}
