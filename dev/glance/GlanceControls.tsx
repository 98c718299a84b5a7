export const GlanceControls = () => null; // SLOT
