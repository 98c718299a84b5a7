/** A tick inside four viewfinder corners, on a 48-unit square. */
export const LOGO_PATH =
  "M9 16v-3a4 4 0 0 1 4-4h3M32 9h3a4 4 0 0 1 4 4v3M39 32v3a4 4 0 0 1-4 4h-3M16 39h-3a4 4 0 0 1-4-4v-3M16.5 24.5l5.2 5.2L32 18.5";
