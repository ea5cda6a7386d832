export const search = {
  inputLabel: "Search for a place",
  placeholder: "Town or pitch",
  clearText: "Clear the text",
  recent: "Recent",
  clearRecent: "Clear",
  promptTitle: "Where do you want to play?",
  promptMessage: "Type a town, a pitch or an address, anywhere in the world.",
  noResultTitle: "Nothing found for “{{text}}”",
  noResultMessage: "Check the spelling, or try the nearest town.",
  offline: "You are offline. The search resumes when the connection is back."
};
