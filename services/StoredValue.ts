import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import { decodeStored, encodeStored } from './storedFormat';

/** A small value under one storage key. Screens follow it with `useStore(value.store)`. */
export class StoredValue<T> {
  readonly store: StoreApi<T>;
  private lastStored: T;

  constructor(
    private readonly key: string,
    private readonly schema: z.ZodMiniType<T>,
    private readonly initial: T,
  ) {
    this.store = createStore(() => initial);
    this.lastStored = initial;
  }

  async load(): Promise<void> {
    this.lastStored = decodeStored(await AsyncStorage.getItem(this.key), this.schema) ?? this.initial;
    this.store.setState(this.lastStored, true);
  }

  /** Shows at once, and is taken back if it can't be stored. */
  async save(value: T): Promise<void> {
    this.store.setState(value, true);
    try {
      await AsyncStorage.setItem(this.key, encodeStored(value));
      this.lastStored = value;
    } catch (error) {
      if (this.store.getState() === value) this.store.setState(this.lastStored, true);
      throw error;
    }
  }
}
