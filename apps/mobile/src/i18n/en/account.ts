export const account = {
  title: "Account and help",
  profile: {
    signedInWith: "Signed in with {{provider}}",
    providers: { apple: "Apple", google: "Google" },
    visitorTitle: "You are not signed in",
    visitorMessage: "Sign in to join games, post your own and follow tournaments."
  },
  displayName: {
    title: "Your name",
    label: "Display name",
    hint: "Shown in the games you join. A first name is enough.",
    invalid: "Use between {{min}} and {{max}} characters."
  },
  appearance: {
    title: "Appearance",
    theme: "Theme",
    themes: { light: "Light", dark: "Dark", system: "System" },
    palette: "Colour",
    palettes: {
      palette1: "Lime",
      palette2: "Azure",
      palette3: "Lavender",
      palette4: "Terracotta",
      palette5: "Rose"
    }
  },
  reminder: {
    title: "Remind me before a game",
    leadTimes: { minutes15: "15 min", minutes60: "1 hour", minutes180: "3 hours" },
    webNote: "Reminders ring only in the phone app."
  },
  sound: { title: "Sound", effects: "Effects", music: "Music", off: "Off", level: "{{percent}}%" },
  privacy: { title: "Privacy", blockedPlayers: "Blocked players" },
  support: { title: "Help" },
  session: {
    title: "Your account",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage: "You keep your seats, but reminders stop on this device until you sign in again.",
    staySignedIn: "Stay signed in"
  },
  version: "Cochonnet {{version}}",
  deletion: {
    title: "Delete account",
    warning: "This cannot be undone",
    warningMessage: "The account of {{name}} is erased at once, on every device.",
    consequencesTitle: "What happens",
    consequences: {
      profile: "Your name, phone number and posters are erased.",
      organized: "Your upcoming games and tournaments are cancelled, and the players are told.",
      joined: "Your seats are freed, and your reminders stop.",
      device: "Your saved places and settings stay on this device."
    },
    confirmationLabel: "Type DELETE to confirm",
    submit: "Delete my account",
    signedOutTitle: "Sign in to delete your account",
    signedOutMessage: "Use the same Apple or Google account as in the app.",
    doneTitle: "Your account is deleted",
    doneMessage: "Thank you for playing. The map stays open to you without an account."
  },
  backToMap: "Back to the map",
  notFound: {
    title: "This page is out of bounds",
    message: "The link may be incomplete, or the page may no longer exist."
  },
  crash: { title: "Something went wrong", message: "Your games and settings are safe. Let’s try that again." }
};
