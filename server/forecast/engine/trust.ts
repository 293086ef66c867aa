/** How alike the weather is at a station and a place: 1 beside it, fading to 0. */
export const stationLikeness = (distanceKm: number, heightDifferenceM: number): number =>
  Math.exp(-((distanceKm / 50) ** 2) - (heightDifferenceM / 400) ** 2);

/**
 * How much of what a station taught holds at a place. Over half of a bias is the site's own, and is
 * mostly gone within 20 km; the rest is the region's.
 */
export const stationTrust = (distanceKm: number, heightDifferenceM: number): number =>
  stationLikeness(distanceKm, heightDifferenceM) * (0.4 + 0.6 * Math.exp(-distanceKm / 12));
