import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the enclosing `FormScreen` until `field` is at its top. */
export const FormScrollContext = createContext<(field: View | null) => void>(() => {});
