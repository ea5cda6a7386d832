export const ads = {
  label: "Ad",
  ownBanner: {
    title: "More players, more games",
    body: "Tell your club about Cochonnet",
    invitation: "Find a game of pétanque near you on Cochonnet: {{url}}",
    invitationCopied: "Invitation copied"
  },
  choices: {
    title: "Ad choices",
    introduction: "Cochonnet is free, with nothing to buy. One small banner pays for it.",
    toggle: "Personalized ads",
    status: {
      unknown: "You have not chosen yet, so they are off.",
      granted: "Accepted",
      declined: "Declined"
    },
    grantedTitle: "If you accept",
    grantedMessage:
      "Our partners choose the ads. They see your IP address, language and type of device, never your position.",
    declinedTitle: "If you decline",
    declinedMessage: "The banner shows only our own apps, with no ad network and no tracking.",
    partners: "Ad partners",
    partnerPolicy: "Their privacy policy",
    noPartners: "We have no ad partner at the moment, so the banner shows only our own apps."
  }
};
