export const CustomColorChoice = (_props: { colorHex: string; onChange(colorHex: string): void }) =>
  null; // SLOT
