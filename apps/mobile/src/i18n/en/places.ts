export const places = {
  title: "Places",
  add: "Add a place",
  addHint: "You can also press and hold anywhere on the map.",
  privacy: "Your places stay on this device.",
  emptyTitle: "Keep an eye on your spots",
  emptyMessage: "Save your home, your club or your campsite, and see the games around each one at a glance.",
  edit: "Edit {{label}}",
  deleted: "{{label}} deleted",
  saved: "{{label}} saved",
  gameCount_zero: "No game within {{distance}}",
  gameCount_one: "{{count}} game within {{distance}}",
  gameCount_other: "{{count}} games within {{distance}}",
  countUnavailable: "Games not loaded",
  form: {
    addTitle: "Save this place",
    editTitle: "Edit place",
    label: "Name",
    labelRequired: "Give this place a name.",
    address: "Address",
    near: "Near {{town}}",
    delete: "Delete place"
  },
  suggestions: { home: "Home", club: "Club", campsite: "Campsite", work: "Work" }
};
