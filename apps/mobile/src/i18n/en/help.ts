export const help = {
  contact: { title: "Contact us", subject: "Cochonnet {{version}}" },
  questions: {
    title: "How it works",
    items: [
      {
        title: "What do the pins mean?",
        text: "A circle is a game, and its number is the free seats. A grey circle is a full game. A trophy or a poster is a tournament. A square groups several of them: tap it to get closer."
      },
      {
        title: "How do I join a game?",
        text: "Tap its pin, then Join. You sign in with Apple or Google the first time. Once you are in, you can add guests who have no account. If you can no longer come, leave the game so that someone else gets the seat."
      },
      {
        title: "The game is full. What now?",
        text: "Join the waitlist. When a seat frees up, the first in line gets it and is told. In the last two hours before the start, a freed seat opens to everyone instead."
      },
      {
        title: "How do I post a game?",
        text: "Tap Post on the map, then choose the pitch, the time and the format. A game starts at least 15 minutes from now, and can repeat weekly for up to 12 weeks. If you move or cancel it, the players are told."
      },
      {
        title: "How does my club announce a tournament?",
        text: "Tap Post, then choose a tournament and add its poster. You can also import a whole season from a spreadsheet. The phone number you give is public. The Approved badge appears once a moderator has checked the announcement."
      },
      {
        title: "Why did I get no reminder?",
        text: "Reminders come from the phone app and need notifications to be allowed. On Android, also allow “Alarms and reminders”, or they may be late. No reminder rings for a game that you join just before it starts."
      },
      {
        title: "Does it work without a signal?",
        text: "You still see your agenda and the pins you last loaded, and reminders still ring. Joining, posting and following need a connection."
      },
      {
        title: "Someone is behaving badly",
        text: "Open the game or the tournament and choose Report in its options: a moderator is told. You can also block a player, which hides their games from you and keeps them out of yours."
      }
    ]
  },
  privacy: {
    title: "Privacy policy",
    summaryTitle: "Your position stays on your device",
    summary: "We never receive it, nor your saved places. We sell no data and use no analytics.",
    items: [
      {
        title: "Browsing the map",
        text: "You need no account. To load games, the app sends the area that the map shows, in squares about 5 km wide or larger, and the text you search for. Our logs keep neither of them, nor your IP address. When the app has no other starting point, our own server estimates your region from your IP address and keeps nothing of it."
      },
      {
        title: "Your account",
        text: "To provide the service, we keep your display name, the identifier that Apple or Google gives us, your sessions, and your phone’s notification token and language. For Apple we also keep an encrypted token, to disconnect your account when you delete it. We never keep your email address."
      },
      {
        title: "What everyone can see",
        text: "The games and tournaments that you post, with their pitch, notes, poster and the organizer’s phone number, and your display name in the games that you join. Location data is removed from posters. The followers of a tournament are only counted, never named."
      },
      {
        title: "Reports and blocks",
        text: "We keep the players you block and the reports you send, to keep the service safe. Reports go to our moderator. To limit abuse, requests are counted for a short time."
      },
      {
        title: "What stays on your device",
        text: "Your position, saved places, recent searches, filters, settings, reminders and the copy of the map and agenda that works offline."
      },
      {
        title: "Ads",
        text: "Only with your consent, the app asks our ad partners for a banner. They then see your IP address, language and type of device, never your position or your account. You can withdraw your consent at any time in Ad choices, which names the partners."
      },
      {
        title: "Other companies",
        text: "Google draws the map, so it sees your IP address and the area shown. Apple or Google handles your sign-in, and delivers notifications to your phone. Their own privacy policies apply."
      },
      {
        title: "Deleting your data, and your rights",
        text: "We keep your account until you delete it in Account and help, in the app or on the web. That erases your name, phone number and posters, and cancels what you organize. To see, correct or take away your data, or to object to its use, write to us. You can also complain to your data protection authority, the CNIL in France."
      }
    ]
  },
  credits: {
    title: "Credits",
    introduction: "Cochonnet is built on open data and free software. Thank you to those who make them.",
    geoNames: "Towns and their names, CC BY 4.0",
    timeZones: "Time zones, © OpenStreetMap contributors, ODbL",
    ipGeolocation: "Rough region of an IP address, CC BY 4.0",
    googleMaps: "Map and map data",
    manrope: "Typeface, SIL Open Font License",
    ionicons: "Icons, MIT License"
  }
};
