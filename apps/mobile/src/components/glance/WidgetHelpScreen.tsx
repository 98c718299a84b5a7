export const WidgetHelpScreen = () => null; // SLOT
