import { foldTyped } from '@notice/core';
import { RECEIPT_NUMBER } from './records';

/** As people type or paste one: any case, any keypad's digits, with spaces and dashes. */
export function readReceiptNumber(typed: string): string | undefined {
  const value = foldTyped(typed)
    .replace(/[\s.*\p{Pd}]/gu, '')
    .toUpperCase();
  return RECEIPT_NUMBER.test(value) ? value : undefined;
}

/** The same PIN whichever language's keypad it is typed on. */
export function readPin(typed: string): string | undefined {
  const pin = foldTyped(typed).trim();
  return /^\d{4,}$/.test(pin) ? pin : undefined;
}
