export const ProcessingScreen = () => null;
