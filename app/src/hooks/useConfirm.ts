import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(() => Promise.resolve(false));

/** Asks before something that cannot be undone. Resolves to whether the user agreed. */
export const useConfirm = () => useContext(ConfirmContext);
