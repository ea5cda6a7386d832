export const moderation = {
  report: {
    title: { game: "Report this game", tournament: "Report this tournament", user: "Report this player" },
    message: "A moderator reads every report. The person you report is not told.",
    reasonLabel: "What is wrong?",
    reasons: {
      spam: "Spam or advertising",
      offensive: "Offensive content",
      harassment: "Harassment",
      misleading: "False or misleading",
      other: "Something else"
    },
    reasonRequired: "Choose what is wrong.",
    commentLabel: "Details (optional)",
    send: "Send report",
    sent: "Thank you. A moderator will look into it."
  },
  block: {
    action: "Block {{name}}",
    title: "Block {{name}}?",
    message:
      "You will no longer see their games, and they cannot join yours. You can unblock them in Account and help.",
    confirm: "Block",
    done: "{{name}} is blocked"
  },
  blockedPlayers: {
    title: "Blocked players",
    explanation: "You do not see these players’ games, and they cannot join yours.",
    emptyTitle: "You have blocked nobody",
    emptyMessage: "To block someone, tap their name in a game’s player list.",
    signedOutTitle: "Sign in to see whom you blocked",
    unblock: "Unblock",
    unblocked: "{{name}} is unblocked"
  }
};
