export const agenda = {
  title: "Agenda",
  periodLabel: "Period",
  periods: { upcoming: "Upcoming", past: "Past" },
  empty: "Nothing planned yet — find a game on the map.",
  openMap: "Open the map",
  pastEmptyTitle: "No past games yet",
  pastEmptyMessage: "Your games and tournaments move here once they start.",
  signedOutTitle: "All your games in one place",
  signedOutMessage: "Sign in to keep the games and tournaments that you organize, join or follow.",
  cancelled: "Cancelled",
  localTime: "Local time",
  roles: {
    organizing: "Organizing",
    joined: "Joined",
    waiting: "No. {{position}} in line",
    following: "Following",
    removed: "Removed"
  },
  changes: {
    cancelled: "The organizer cancelled it",
    removed: "The organizer removed you",
    time_changed: "New time",
    pitch_changed: "New pitch",
    promoted: "You got a seat",
    seat_available: "A seat is free: be quick"
  },
  changedCount_one: "One of your plans has changed.",
  changedCount_other: "{{count}} of your plans have changed.",
  markSeen: "Got it",
  reminders: {
    channelName: "Reminders",
    gameTitle: "Pétanque at {{time}}: {{name}}",
    tournamentTitle: "{{name}} starts at {{time}}",
    onPhone: "Reminders come on the phone app.",
    off: "Reminders are off, because notifications are not allowed.",
    turnOn: "Turn on reminders",
    inexact: "Android may deliver reminders late unless you allow “Alarms and reminders”.",
    allowExact: "Open the setting"
  }
};
