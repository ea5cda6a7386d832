export const games = {
  kind: "Game",
  seats: {
    free_one: "{{count}} seat free",
    free_other: "{{count}} seats free",
    full: "Full",
    taken: "{{takenSeats}} of {{totalPlayers}} seats taken"
  },
  join: {
    seat: { long: "Join this game", short: "Join" },
    waitlist: { long: "Join the waitlist", short: "Join waitlist" }
  },
  state: {
    organizing: "You organize",
    joined: "You’re in",
    waiting: "No. {{position}} in line",
    cancelled: "Cancelled",
    past: "Already started"
  },
  ended: {
    cancelledTitle: "This game was cancelled",
    pastTitle: "The start time has passed",
    pastMessage: "This game can no longer be joined."
  },
  findAnother: "Find another game",
  notes: "Notes",
  notFound: "This game is not available",
  players: {
    title: "Players",
    organizer: "Organizer",
    you: "You",
    guest: "Guest",
    guestOf: "with {{name}}",
    free: "Free",
    takeSeat: "Take a free seat",
    seatGuest: "Give a free seat to a guest",
    none: "Nobody is in this game any more."
  },
  guests: {
    add: "Bring guests",
    change: "Change my guests",
    label: "Guests",
    message: "Friends who come with you need no account. Each takes a seat, and leaves if you do.",
    seatsLeft_one: "{{count}} seat left",
    seatsLeft_other: "{{count}} seats left",
    noSeatLeft: "No seat left"
  },
  waitlist: {
    count_one: "{{count}} person is waiting",
    count_other: "{{count}} people are waiting",
    empty: "Nobody is waiting yet",
    rule: "A freed seat goes to the first in line. In the last two hours it goes to whoever takes it first."
  },
  leave: {
    action: "Leave",
    seat: {
      title: "Leave this game?",
      message: "Your seat goes to another player, and so do your guests’ seats if you have any.",
      confirm: "Leave the game"
    },
    waitlist: {
      title: "Leave the waitlist?",
      message: "You will lose your place in line.",
      confirm: "Leave the waitlist"
    },
    dismiss: "Stay"
  },
  cancel: {
    action: "Cancel game",
    title: "Cancel this game?",
    message: "The players will be told. This cannot be undone.",
    confirm: "Yes, cancel it",
    dismiss: "Keep the game"
  },
  remove: {
    action: "Remove from the game",
    title: "Remove {{name}}?",
    message: "{{name}} will be told, and cannot join this game again. Any guests of theirs leave too.",
    confirm: "Remove",
    dismiss: "Keep in the game"
  },
  detail: {
    options: "More options",
    distanceFrom: "{{distance}} from {{origin}}",
    addToCalendar: "Add to calendar",
    calendarDenied: "Allow Cochonnet to use the calendar in your phone’s settings.",
    postAgain: "Post again",
    postAgainHint: "Same details, new date",
    reasonLabel: "Reason (optional)",
    reasonPlaceholder: "Rain, pitch closed…",
    reason: "“{{reason}}”",
    noReason: "No reason was given.",
    notFoundMessage: "It may have been removed, or the link may be incomplete.",
    openMap: "Open the map",
    noAppForLink: "No app on this device can open this."
  }
};
