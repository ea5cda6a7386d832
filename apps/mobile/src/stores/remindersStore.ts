import * as v from "valibot";

import { createDeviceStore } from "./createDeviceStore";

/** The reminders themselves are in the system's scheduler. */
export const useRemindersStore = createDeviceStore({
  name: "reminders",
  version: 1,
  schema: v.object({
    hasRequestedPermission: v.fallback(v.boolean(), false),
    hasOpenedExactAlarmSettings: v.fallback(v.boolean(), false)
  })
});
