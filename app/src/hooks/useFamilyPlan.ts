import { useState } from 'react';
import { saveSingle } from '../services/store/records';
import { ONLY } from '../utils/records';
import { useAppDispatch, useAppSelector } from './useStore';

/** The form leaves out a box that is empty. */
export interface TypedPlan {
  contacts?: ({ role?: string; phone?: string } | undefined)[];
  childcareNote?: string;
  documentsLocation?: string;
}

/** Every change is saved at once, so that leaving, locking or closing the app loses nothing. */
export function useFamilyPlan() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.familyPlan[ONLY]);
  const [initial] = useState<TypedPlan>(saved ?? { contacts: [{}] });
  const [failed, setFailed] = useState(false);

  async function save({ contacts = [], childcareNote = '', documentsLocation = '' }: TypedPlan) {
    const people = Array.from(contacts, (contact) => ({ role: contact?.role ?? '', phone: contact?.phone ?? '' }));
    const plan = { contacts: people, childcareNote, documentsLocation, updatedAt: Date.now() };
    setFailed(!(await dispatch(saveSingle('familyPlan', plan))));
  }

  return { initial, save, failed };
}
