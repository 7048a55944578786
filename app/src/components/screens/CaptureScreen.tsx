export const CaptureScreen = () => null;
