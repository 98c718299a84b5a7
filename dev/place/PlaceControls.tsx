export const PlaceControls = () => null; // SLOT
