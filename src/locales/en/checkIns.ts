export const checkIns = {
  action: "Check in",
  prompt: "At {{venue}}?",
  hint: "Check-in No. {{number}} this season",
  guestHint: "Sign in to unlock achievements",
  offlineHint: "Check-in needs a connection",
  selectGame: "Which ballpark are you at?",
  matchup: "{{away}} at {{home}} · {{time}}",
  meters: "{{value}} m",
  kilometers: "{{value}} km",
  success: {
    title: "You're checked in",
    unlocked: "Checked in. You unlocked “{{name}}”",
    unlockedSeveral: "Checked in. You unlocked {{total}} achievements",
    detail: "{{venue}} · No. {{number}} this season",
    writeEntry: "Write today's entry",
    openEntry: "Open today's entry",
  },
  refusal: {
    failed: "Couldn't check in",
    tooFar: "You're {{distance}} from {{venue}}",
    opensAt: "Check-in opens at {{time}}",
    inaccurate: "Turn on precise location",
    permission_denied: {
      title: "Allow location to check in",
      message:
        "Homestand reads your location once, when you check in, to confirm you're at the ballpark.",
    },
    position_unavailable: {
      title: "Can't find your location",
      message: "Check that location services are on, or move to an open spot and try again.",
    },
  },
};
