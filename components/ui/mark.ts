/** The app's mark in a 100-unit square: a speech bubble that holds a landscape. Fill it even-odd. */
export const MARK =
  'M34 22h32a16 16 0 0 1 16 16v18a16 16 0 0 1-16 16H46L31 83v-11.3A16 16 0 0 1 18 56V38a16 16 0 0 1 16-16z' +
  'M29 61l14-19 10 13 6-7 12 13z M63 31a5.5 5.5 0 1 0 .01 0z';
