export const RightsScreen = () => null;
