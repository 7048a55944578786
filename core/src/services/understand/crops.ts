import { ACTION_ROLES, type DateRole, type Facts } from '../../utils/facts';
import type { Lens, Spot } from '../../utils/reading';
import { widen } from './layout/boxes';

const SHOWN: DateRole[] = [...ACTION_ROLES, 'expiry'];

/** A misread can pass every check, so each date that is shown, and each doubt, gets its picture from the page. */
export async function withCrops(facts: Facts, lens: Lens, hidden: Spot[]): Promise<Facts> {
  const pictured = async <Holder extends { spot?: Spot }>(holder: Holder): Promise<Holder> => {
    if (!holder.spot) return holder;
    const { page, box } = holder.spot;
    const margin = Math.min(box.height, box.width / 12);
    const covered = hidden.filter((spot) => spot.page === page).map((spot) => spot.box);
    return {
      ...holder,
      spot: { page, box, crop: await lens.crop({ page, box: widen(box, margin, margin / 2) }, covered) },
    };
  };
  const [dates, doubts] = await Promise.all([
    Promise.all(facts.dates.map(async (date) => (SHOWN.includes(date.role) ? pictured(date) : date))),
    Promise.all(facts.doubts.map(pictured)),
  ]);
  return { ...facts, dates, doubts };
}
