export const NeverDoesScreen = () => null;
