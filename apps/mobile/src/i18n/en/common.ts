export const common = {
  appName: "Cochonnet",
  loading: "Loading",
  loadFailed: "This could not be loaded",
  tabs: {
    label: "Main menu",
    map: "Map",
    agenda: "Agenda",
    agendaWithChanges: "Agenda, with changes",
    places: "Places",
    account: "Account"
  },
  actions: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    delete: "Delete",
    directions: "Directions",
    done: "Done",
    edit: "Edit",
    retry: "Retry",
    save: "Save",
    share: "Share",
    signIn: "Sign in",
    undo: "Undo"
  },
  stepper: { decrease: "{{label}}: one fewer", increase: "{{label}}: one more" },
  offline: {
    title: "Offline",
    message: "Showing what was last loaded.",
    stateTitle: "You are offline",
    stateMessage: "This will load by itself as soon as the connection is back.",
    actionDisabled: "You are offline. Reconnect to do this."
  },
  format: { singles: "Singles", doubles: "Doubles", triples: "Triples", melee: "Mêlée", other: "Other" },
  category: {
    open: "Open",
    women: "Women",
    veterans: "Veterans",
    youth: "Youth",
    mixed: "Mixed",
    other: "Other"
  },
  entryFee: { free: "Free", team: "{{amount}} / team", player: "{{amount}} / player" },
  date: {
    today: "Today",
    tomorrow: "Tomorrow",
    yesterday: "Yesterday",
    inMinutes_one: "In {{count}} minute",
    inMinutes_other: "In {{count}} minutes",
    inHours_one: "In {{count}} hour",
    inHours_other: "In {{count}} hours",
    inDays_one: "In {{count}} day",
    inDays_other: "In {{count}} days",
    pitchTimeZone: "Local time at the pitch (UTC{{offset}})"
  }
};
