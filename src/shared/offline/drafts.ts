import { create } from 'zustand';
import { createJsonStore } from './jsonStore';

const storage = createJsonStore<unknown>('drafts');
const useDraftStore = create<Record<string, unknown>>(() => ({}));

export async function restoreDrafts(): Promise<void> {
  useDraftStore.setState(Object.fromEntries(await storage.readEntries()), true);
}

export async function clearDrafts(): Promise<void> {
  useDraftStore.setState({}, true);
  await storage.clear();
}

/** Stores a JSON value as the draft for `key`. `undefined` deletes the draft. */
export function saveDraft(key: string, value: unknown): void {
  useDraftStore.setState({ [key]: value });
  void (value === undefined ? storage.remove(key) : storage.write(key, value));
}

/** Merges changes into the draft for `key`, without subscribing to it. */
export function updateDraft<Draft extends object>(
  key: string,
  emptyDraft: Draft,
  getChanges: (draft: Draft) => Partial<Draft>,
): void {
  const draft = (useDraftStore.getState()[key] as Draft | undefined) ?? emptyDraft;
  saveDraft(key, { ...draft, ...getChanges(draft) });
}

/** Composer state that survives navigation and restarts. `key` names one composer and target. */
export function useDraft<Draft extends object>(key: string, emptyDraft: Draft) {
  const storedDraft = useDraftStore((drafts) => drafts[key]) as Draft | undefined;

  return {
    draft: storedDraft ?? emptyDraft,
    updateDraft: (changes: Partial<Draft>) => updateDraft(key, emptyDraft, () => changes),
    clearDraft: () => saveDraft(key, undefined),
  };
}
