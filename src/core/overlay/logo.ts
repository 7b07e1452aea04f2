/** The app's mark, as filled SVG paths within a circle of this diameter around the origin. */
export const LOGO_DIAMETER = 100;

export const LOGO_PATHS = {
  /** With a road cut out of it. */
  mountain:
    'M-39 29L-19 -1L-12 6L7 -19L39 29L5 29C11 25 19 23 19 17C19 9 2.5 9 2.5 5.5C2.5 2 12 1 12 -4.5C12 -7 9 -9 6 -10C7 -8 9 -7 9 -5C9 -1 -3 0 -3 6C-3 13 9 13 9 17C9 21 -5 22 -13 29Z',
  /** An arrow over the summit. */
  flight: 'M-39 7C-35 -18 -14 -34 13 -33L12.5 -39.5L30 -28L10.5 -20.5L12.2 -27C-11 -29 -31 -16 -39 7Z',
};
