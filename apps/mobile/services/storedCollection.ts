import AsyncStorage from '@react-native-async-storage/async-storage';
import { upsertById } from '@/utils/collections';
import { createStore } from '@/utils/store';

interface CollectionChange<Item> {
  savedItems?: readonly Item[];
  deletedItems?: readonly Item[];
}

/**
 * Items in AsyncStorage, one JSON value per key, so that a write costs only the changed items and no value
 * approaches Android's 2 MB limit. They load in the order of their ids, and new ones are appended.
 */
export class StoredCollection<Item extends { id: string }> {
  /** Holds only what has been written. */
  readonly store = createStore<readonly Item[]>([]);
  private isLoaded = false;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly keyPrefix: string) {}

  /** Returns the items once every earlier update has finished. */
  loadItems(): Promise<readonly Item[]> {
    return this.updateItems(() => ({}));
  }

  /** Updates run one at a time, so `getChange` always sees the current items. Returns the new items. */
  updateItems(getChange: (items: readonly Item[]) => CollectionChange<Item>): Promise<readonly Item[]> {
    const update = this.lastUpdate.then(async () => {
      if (!this.isLoaded) await this.readItems();
      await this.writeChange(getChange(this.store.getValue()));
      return this.store.getValue();
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }

  private async readItems(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys.sort()) : [];
    this.store.setValue(pairs.flatMap(([, json]) => (json ? [JSON.parse(json) as Item] : [])));
    this.isLoaded = true;
  }

  private async writeChange({ savedItems = [], deletedItems = [] }: CollectionChange<Item>): Promise<void> {
    if (savedItems.length > 0) {
      await AsyncStorage.multiSet(savedItems.map((item) => [this.keyPrefix + item.id, JSON.stringify(item)]));
      this.store.setValue(upsertById(this.store.getValue(), savedItems));
    }
    if (deletedItems.length > 0) {
      const deletedIds = deletedItems.map(({ id }) => id);
      await AsyncStorage.multiRemove(deletedIds.map((id) => this.keyPrefix + id));
      this.store.setValue(this.store.getValue().filter(({ id }) => !deletedIds.includes(id)));
    }
  }
}
