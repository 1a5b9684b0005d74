/** The app's mark, on a 96-unit square: a bowl with a heart rising from it like steam. */
export const MARK = {
  size: 96,
  bowl: 'M17 51h62a3 3 0 0 1 3 3.3C80.8 65.5 73.5 74 62 78v2a3 3 0 0 1-3 3H37a3 3 0 0 1-3-3v-2C22.5 74 15.2 65.5 14 54.3A3 3 0 0 1 17 51z',
  heart:
    'M48 45c-1 0-1.9-.4-2.7-1C38 38.3 31 32.5 31 24.5 31 19 35.2 15 40.2 15c3.3 0 6.1 1.7 7.8 4.4C49.7 16.7 52.5 15 55.8 15c5 0 9.2 4 9.2 9.5 0 8-7 13.8-14.3 19.5-.8.6-1.7 1-2.7 1z',
} as const;
