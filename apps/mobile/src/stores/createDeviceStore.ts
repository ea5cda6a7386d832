import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface DeviceStoreOptions<State> {
  name: string;
  /** Raise it, and add a `migrate`, when the stored shape changes. */
  version: number;
  /** Wrap every field in `v.fallback`: that is its default, and a corrupt field then resets alone. */
  schema: v.GenericSchema<unknown, State>;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

/** A store of plain data, kept in AsyncStorage. List it in `hydrateDeviceStores`. */
export function createDeviceStore<State extends object>(options: DeviceStoreOptions<State>) {
  const { name, version, schema, migrate = (storedState) => storedState } = options;
  const defaultState = v.parse(schema, {});
  return create<State>()(
    persist<State, [], [], unknown>(() => defaultState, {
      name: `cochonnet.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => v.parse(v.fallback(schema, defaultState), storedState)
    })
  );
}

/** A stored list that drops its corrupt items and keeps the others. */
export function createListSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  const validItems = v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform((items) => items.filter((item) => item !== null))
  );
  return v.fallback(validItems, []);
}
