import { readableSource, type ListedTour, type RecordSource } from '@core/content/listedTour';
import type { Sketch } from '@core/content/tour';
import { readSketches } from '@data/content/tourRows';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { databaseOf } from '../database';
import { oncePerApp, useServices } from '../services';
import { useListedTour } from './catalogue';

const keyOf = (source: RecordSource, tourId: string) => `${source}/${tourId}`;

/** Sketches outweigh all the rest of the list, so only those of rows on screen are read. */
const sketchesOf = oncePerApp((services) => {
  const store = createStore<ReadonlyMap<string, Sketch | null>>(() => new Map());
  // A tour is listed anew whenever content or access changes, and is then read again.
  const asked = new WeakSet<ListedTour>();
  let waiting = new Map<RecordSource, string[]>();

  async function readWaiting(): Promise<void> {
    const batches = waiting;
    waiting = new Map();
    const read: [string, Sketch | null][] = [];
    for (const [source, tourIds] of batches) {
      const rows = await readSketches(databaseOf(services), source, tourIds).catch(() => []);
      for (const [tourId, sketch] of rows) read.push([keyOf(source, tourId), sketch]);
    }
    store.setState(new Map([...store.getState(), ...read]), true);
  }

  function ask(tour: ListedTour): void {
    if (asked.has(tour)) return;
    asked.add(tour);
    if (waiting.size === 0) void Promise.resolve().then(readWaiting);
    const source = readableSource(tour);
    waiting.set(source, [...(waiting.get(source) ?? []), tour.card.id]);
  }

  return { store, ask };
});

export function useSketch(id: string): Sketch | null {
  const { store, ask } = sketchesOf(useServices());
  const tour = useListedTour(id);
  useEffect(() => {
    if (tour) ask(tour);
  }, [ask, tour]);
  return useStore(store, (read) => (tour && read.get(keyOf(readableSource(tour), id))) ?? null);
}
