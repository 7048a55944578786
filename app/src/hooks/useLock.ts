import { useCallback, useEffect, useReducer } from 'react';
import {
  confirmDeviceUnlock,
  turnLockOff,
  turnLockOn,
  unlockWithDevice,
  unlockWithPin,
  waitLeft,
} from '../services/lock';
import { selectLock, selectLocked } from '../services/store/selectors';
import { useSave } from './useSave';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWords } from './useWords';

/** Whether private screens may be shown. */
export function useAccess() {
  return {
    vault: useAppSelector(({ session }) => session.vault),
    locked: useAppSelector(selectLocked),
    covered: useAppSelector((state) => !!selectLock(state) && !state.session.inFront),
  };
}

export function useUnlock() {
  const dispatch = useAppDispatch();
  const prompt = useWords().words.device.lock.unlock;
  const lock = useAppSelector(selectLock);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const left = waitLeft(lock?.waitUntil);

  useEffect(() => {
    const timer = left ? setTimeout(redraw, left) : undefined;
    return () => clearTimeout(timer);
  }, [left]);

  return {
    usesPin: !!lock?.pin,
    mustWait: left > 0,
    inFront: useAppSelector(({ session }) => session.inFront),
    withDevice: useCallback(() => dispatch(unlockWithDevice(prompt)), [dispatch, prompt]),
    withPin: (pin: string) => dispatch(unlockWithPin(pin)),
  };
}

export function useLockSetting() {
  const dispatch = useAppDispatch();
  const save = useSave();
  const prompt = useWords().words.device.lock.setting;
  const lock = useAppSelector(selectLock);
  return {
    lock,
    /** Resolves to false where the device has no unlock of its own, and a PIN is needed. */
    async turnOnWithDevice() {
      const outcome = await dispatch(confirmDeviceUnlock(prompt));
      if (outcome === 'passed') await save(turnLockOn());
      return outcome !== 'unavailable';
    },
    turnOnWithPin: (pin: string) => save(turnLockOn(pin)),
    turnOff: () => save(turnLockOff()),
  };
}
