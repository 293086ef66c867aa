import type { Answer } from '../../server/devFeature';
import { buoyList, buoyReports, latestReports } from './buoys';
import { outlookMap } from './outlooks';
import { poolSeries, projectList } from './reservoirs';
import { seaNormalsFile } from './seaNormals';
import { alerts, kpForecast, scales } from './spaceWeather';
import { tidePredictions, tideStationList } from './tides';

export const answerOutdoors: Answer = ({ url, now, settings }) => {
  const { SWPC_URL, TIDES_URL, NDBC_URL, USACE_URL, PSL_URL, OUTLOOKS_URL } = settings;
  const address = url.origin + url.pathname;
  const [, buoy = '', lead] = /realtime2\/(\w+)\.txt$|MapServer\/(\d+)\/query$/.exec(address) ?? [];
  switch (address) {
    case `${SWPC_URL}/products/noaa-planetary-k-index-forecast.json`:
      return Response.json(kpForecast(now));
    case `${SWPC_URL}/products/noaa-scales.json`:
      return Response.json(scales(now));
    case `${SWPC_URL}/products/alerts.json`:
      return Response.json(alerts(now));
    case `${TIDES_URL}/mdapi/prod/webapi/tidepredstations.json`:
      return tideStationList();
    case `${TIDES_URL}/api/prod/datagetter`:
      return tidePredictions(url.searchParams);
    case `${NDBC_URL}/data/latest_obs/latest_obs.txt`:
      return latestReports(now);
    case `${NDBC_URL}/activestations.xml`:
      return buoyList();
    case `${NDBC_URL}/data/realtime2/${buoy}.txt`:
      return buoyReports(buoy, now);
    case `${PSL_URL}/Datasets/noaa.ersst.v5/sst.mon.ltm.1991-2020.nc`:
      return new Response(new Uint8Array(seaNormalsFile()));
    case `${USACE_URL}/providers/projects`:
      return projectList(now);
    case `${USACE_URL}/providers/swt/timeseries`:
      return poolSeries(url.searchParams, now);
    case `${OUTLOOKS_URL}/cpc_sea_temp_outlk/MapServer/${lead}/query`:
      return outlookMap(true, Number(lead), now);
    case `${OUTLOOKS_URL}/cpc_sea_precip_outlk/MapServer/${lead}/query`:
      return outlookMap(false, Number(lead), now);
  }
  return undefined;
};
