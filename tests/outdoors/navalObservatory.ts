// Rows of the U.S. Naval Observatory's rise and set tables for 2019, in Universal Time, as kept in
// github.com/cosinekitty/astronomy (generate/riseset). A row is a day of the month, with a rise and
// a set for each month from January. A blank means that there is none.
const TABLES = [
  {
    body: 'sun',
    place: { lat: 60, lon: 0 },
    rows: `
01  0902 1505  0815 1613  0659 1726  0526 1843  0359 1957  0250 2107  0242 2125  0340 2031  0454 1905  0605 1734  0721 1605  0834 1503
11  0854 1522  0750 1640  0630 1752  0456 1907  0333 2022  0239 2121  0256 2114  0404 2005  0518 1834  0629 1704  0747 1540  0852 1454
21  0838 1545  0722 1706  0600 1816  0427 1932  0310 2045  0236 2128  0315 2056  0428 1937  0541 1804  0653 1635  0812 1519  0902 1454`,
  },
  {
    body: 'moon',
    place: { lat: 29, lon: -81 },
    rows: `
01  0812 1934  0949 2028  0836 1914  0923 2038  0904 2108  0916 2241  0920 2331  1109 0011  1322 0105  1419 0056  1608 0148  1626 0218
07  1327       1355 0048  1230       1244 0106  1248 0155  1435 0341  1542 0356  1744 0428  1931 0516  1952 0545  2014 0712  1945 0739
14  1732 0533  1812 0715  1655 0606  1851 0746  1956 0755  2156 0827  2245 0834  2352 0956       1124  2345 1156       1336  0001 1422
21  2340 1239  0041 1334       1204  0123 1237  0208 1247  0316 1410  0303 1441  0309 1605  0340 1747  0415 1829  0622 1925  0725 1917
28  0607 1735  0745 1825  0630 1708  0722 1829  0703 1858  0712 2026  0707 2112  0845 2249  1058 2335  1156 2327  1353       1418 0004`,
  },
] as const;

const pad = (value: number) => String(value).padStart(2, '0');

export const PUBLISHED_DAYS = TABLES.flatMap(({ body, place, rows }) =>
  rows
    .trim()
    .split('\n')
    .flatMap((row) =>
      Array.from({ length: 12 }, (_, month) => {
        const date = `2019-${pad(month + 1)}-${row.slice(0, 2)}`;
        const timeAt = (column: number) => {
          const digits = row.slice(column, column + 4).trim();
          return digits ? Date.parse(`${date}T${digits.slice(0, 2)}:${digits.slice(2)}Z`) : null;
        };
        return { body, place, date, rise: timeAt(4 + 11 * month), set: timeAt(9 + 11 * month) };
      }),
    ),
);
