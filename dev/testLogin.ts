export const TEST_LOGIN = { email: 'demo@skyweft.test', password: 'clear-skies' };

export const TEST_PROMO = { code: 'PARTNER90', days: 90, partner: 'Test partner' };

export const TEST_HOME = { name: 'Norman', lat: 35.22, lon: -97.44 };

export const TEST_PLACES = [
  TEST_HOME,
  { name: 'Boston', lat: 42.36, lon: -71.06 },
  { name: 'Vienna', lat: 48.21, lon: 16.37 },
];
