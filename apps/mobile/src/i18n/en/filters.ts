export const filters = {
  title: "Filters",
  buttonWithCount: "Filters, {{count}} active",
  reset: "Reset",
  showResults_one: "Show {{count}} result",
  showResults_other: "Show {{count, number}} results",
  noResults: "No results here",
  counting: "Show results",
  kind: { title: "Show", all: "Both", games: "Games", tournaments: "Tournaments" },
  date: {
    title: "When",
    any: "Any",
    today: "Today",
    weekend: "Weekend",
    custom: "Custom",
    first: "From",
    last: "To"
  },
  distance: {
    title: "Distance",
    titleWithOrigin: "Distance from {{origin}}",
    any: "Any distance",
    maximum: "Maximum distance",
    needsOrigin: "Distances are measured from a saved place or from your position.",
    chooseOrigin: "Choose a place"
  },
  format: "Format",
  role: {
    title: "My role",
    all: "All",
    organizing: "Organizing",
    joined: "Joined",
    following: "Following",
    needsSignIn: "Choosing a role asks you to sign in."
  },
  freeSeats: { chip: "Free seats", label: "Free seats only", description: "Hide games that are full" },
  category: "Tournament category",
  approved: { label: "Approved only", description: "Tournaments checked by a moderator" },
  poster: { label: "With a poster" }
};
