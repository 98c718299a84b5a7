/** A list's colour as it is drawn in the current theme, and a colour that is legible on it. */
export const useListColor = (colorHex: string) => ({ fill: colorHex, onFill: "#ffffff" }); // SLOT
