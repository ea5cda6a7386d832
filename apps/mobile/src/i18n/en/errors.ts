/** Keyed by the API's error codes. */
export const errors = {
  unknown: "Something went wrong. Please try again.",
  server_unreachable: "Cochonnet cannot be reached. Check your connection and try again.",
  game_full: "Game just filled up."
};
