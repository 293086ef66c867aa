/** Who made the data, by topic: [name, what we take and under which terms]. */
export const CREDITS: Record<string, [string, string][]> = {
  'Forecast models': [
    ['NOAA', 'GFS, HRRR and the National Blend of Models. Public domain.'],
    [
      'ECMWF',
      'IFS and AIFS open data, from the European Centre for Medium-Range Weather Forecasts (ecmwf.int). CC BY 4.0.',
    ],
    ['DWD', 'ICON. Source: Deutscher Wetterdienst. CC BY 4.0.'],
    ['ECCC', 'GDPS. Data Source: Environment and Climate Change Canada.'],
  ],
  'Observations and storms': [
    [
      'National Weather Service',
      'Official forecasts and warnings, and airport reports from its Aviation Weather Center.',
    ],
    ['Iowa Environmental Mesonet', 'Archived airport reports, from Iowa State University.'],
    [
      'NOAA NEXRAD',
      'Level II radar, through NSF Unidata. The filtering and the hail and rotation detections are Skyweft’s own.',
    ],
    ['NOAA GOES', 'Lightning, from the Geostationary Lightning Mapper.'],
  ],
  'History and outdoors': [
    ['NOAA NCEI', 'GHCN-Daily, GHCN-hourly and the 1991–2020 climate normals.'],
    ['Astronomy Engine', 'Sun and moon. Don Cross, MIT License.'],
    ['World Magnetic Model', 'Magnetic latitude. NOAA NCEI and the British Geological Survey.'],
    ['Space Weather Prediction Center', 'NOAA’s Kp index and solar storm watches.'],
    ['U.S. Army Corps of Engineers', 'Reservoir levels, storage and releases.'],
    ['NOAA CO-OPS', 'Tide predictions.'],
    ['National Data Buoy Center', 'NOAA’s wave and sea temperature reports.'],
    ['NOAA Physical Sciences Laboratory', 'ERSST v5 sea temperature climatology.'],
    ['Climate Prediction Center', 'NOAA’s three-month outlooks.'],
  ],
  'Map and places': [
    ['PRISM Group', 'Elevation. Oregon State University (prism.oregonstate.edu).'],
    [
      'Mapzen Terrain Tiles',
      // The wording that each source's licence asks for.
      [
        'ArcticDEM terrain data DEM(s) were created from DigitalGlobe, Inc., imagery and funded under National Science Foundation awards 1043681, 1559691, and 1542736.',
        'Australia terrain data © Commonwealth of Australia (Geoscience Australia) 2017.',
        'Austria terrain data © offene Daten Österreichs – Digitales Geländemodell (DGM) Österreich.',
        'Canada terrain data contains information licensed under the Open Government Licence – Canada.',
        'Europe terrain data produced using Copernicus data and information funded by the European Union - EU-DEM layers.',
        'Global ETOPO1 terrain data U.S. National Oceanic and Atmospheric Administration.',
        'Mexico terrain data source: INEGI, Continental relief, 2016.',
        'New Zealand terrain data Copyright 2011 Crown copyright (c) Land Information New Zealand and the New Zealand Government (All rights reserved).',
        'Norway terrain data © Kartverket.',
        'United Kingdom terrain data © Environment Agency copyright and/or database right 2015. All rights reserved.',
        'United States 3DEP (formerly NED) and global GMTED2010 and SRTM terrain data courtesy of the U.S. Geological Survey.',
      ].join(' '),
    ],
    ['NASA', 'Blue Marble imagery.'],
    ['Natural Earth and U.S. Census Bureau', 'Coasts, waters, roads and borders. Public domain.'],
    ['GeoNames', 'Place names and ZIP codes, adapted from geonames.org. CC BY 4.0.'],
  ],
  'Plain language': [
    ['llama.cpp and llama.rn', 'Run the model on your device. MIT License.'],
    ['The language model', 'Its name and licence are under Language model in Settings.'],
  ],
  'Type and icons': [
    ['Figtree and JetBrains Mono', 'SIL Open Font License 1.1.'],
    ['Ionicons', 'MIT License.'],
  ],
};
