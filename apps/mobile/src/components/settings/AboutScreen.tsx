export const AboutScreen = () => null; // SLOT
