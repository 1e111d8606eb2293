/** The Rosinbook mark in a 100 x 100 box: a ballpark that opens like a book. Fill each path, even-odd. */
export const LOGO_PATHS = [
    'M47.5 12A62 62 0 0 0 3 39.5L19.5 56A39 39 0 0 1 47.5 40Z',
    'M52.5 12A62 62 0 0 1 97 39.5L80.5 56A39 39 0 0 0 52.5 40Z',
    'M23.5 60A32.5 32.5 0 0 1 76.5 60L50 86.5ZM50 54L40.5 63.5L50 73L59.5 63.5Z',
] as const;
