export const AttorneysScreen = () => null;
