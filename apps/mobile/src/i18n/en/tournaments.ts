export const tournaments = {
  kind: "Tournament",
  approved: "Approved",
  licenceRequired: "Licence required",
  facts: { format: "Format", category: "Category", entryFee: "Entry" },
  hostedBy: "By {{clubName}}",
  callOrganizer: "Call the organizer",
  followers_one: "{{count}} person follows this tournament",
  followers_other: "{{count}} people follow this tournament",
  about: "About",
  notFound: "This tournament is not available",
  findAnother: "Find another tournament",
  follow: {
    action: "Follow",
    undo: "Unfollow",
    noticeTitle: "In your agenda",
    noticeMessage: "Following does not enter your team: sign up with the organizer."
  },
  state: {
    organizing: "You organize",
    following: "Following",
    cancelled: "Cancelled",
    past: "Already started"
  },
  ended: {
    cancelledTitle: "This tournament was cancelled",
    pastTitle: "The start time has passed",
    pastMessage: "This tournament can no longer be followed."
  },
  cancel: {
    action: "Cancel",
    title: "Cancel this tournament?",
    message: "Its followers will be told. This cannot be undone.",
    confirm: "Yes, cancel it",
    dismiss: "Keep the tournament"
  },
  poster: {
    open: "View the poster full screen",
    label: "Poster of {{name}}",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out"
  }
};
