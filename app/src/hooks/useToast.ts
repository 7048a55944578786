import { createContext, useContext } from 'react';

export const ToastContext = createContext<(message: string) => void>(() => {});

/** Shows a short confirmation. A warning belongs in a Callout, which stays. */
export const useToast = () => useContext(ToastContext);
