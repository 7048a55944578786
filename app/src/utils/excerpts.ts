import { factsSchema, type DateFact, type Facts } from '@notice/core';
import { z } from 'zod';

// Crops and lines are nearly all of a letter's facts by size, and no list shows them. They are stored apart, so that
// opening the app and saving a change do not pay for them.

export const excerptsSchema = z.object({ lines: factsSchema.shape.lines, crops: z.record(z.string(), z.string()) });
export type Excerpts = z.infer<typeof excerptsSchema>;

type Spot = NonNullable<DateFact['spot']>;

const keyOf = ({ page, box }: Spot) => [page, box.x, box.y, box.width, box.height].join();

function mapSpots(facts: Facts, change: (spot: Spot) => Spot): Facts {
  const apply = <Holder extends { spot?: Spot }>(holder: Holder) =>
    holder.spot ? { ...holder, spot: change(holder.spot) } : holder;
  return { ...facts, dates: facts.dates.map(apply), doubts: facts.doubts.map(apply) };
}

export function splitExcerpts(whole: Facts): { facts: Facts; excerpts: Excerpts } {
  const crops: Excerpts['crops'] = {};
  const facts = mapSpots({ ...whole, lines: [] }, ({ crop, ...spot }) => {
    if (crop) crops[keyOf(spot)] = crop;
    return spot;
  });
  return { facts, excerpts: { lines: whole.lines, crops } };
}

export const joinExcerpts = (facts: Facts, { lines, crops }: Excerpts): Facts =>
  mapSpots({ ...facts, lines }, (spot) => (crops[keyOf(spot)] ? { ...spot, crop: crops[keyOf(spot)] } : spot));
