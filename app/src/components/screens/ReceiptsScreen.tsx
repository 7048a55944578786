export const ReceiptsScreen = () => null;
