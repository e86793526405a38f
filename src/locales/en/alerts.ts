export const alerts = {
  title: "Alerts",
  enabledCount: "{{count}} on",
  off: "Off",
  offline: "You're offline. Connect to change your alerts.",
  saveFailed: "That change wasn't saved. {{reason}}",
  team: { title: "Favorite team", change: "Change", none: "Pick a team to get game alerts" },
  groups: { games: "Games", news: "Major news", live_score: "Live score" },
  categories: {
    team_score: "My team scores",
    opponent_score: "Opponent scores",
    lead_change: "Lead change",
    game_start: "Game start",
    game_end: "Game end",
    champion: "Championship",
    playoffs: "Playoffs",
    trades: "Trades",
    injuries: "Injuries",
  },
  guest: {
    title: "Never miss a run",
    message: "Sign in for alerts about your team's games and the league's biggest news.",
    liveActivityHint:
      "No account? You can still start a live activity from a game to see its score on your lock screen.",
  },
  permission: {
    title: "Notifications are off",
    undetermined: "Allow them to get these alerts on this phone.",
    denied: "Turn them on for Homestand in your phone's settings to get these alerts.",
    allow: "Allow notifications",
  },
  liveActivity: {
    start: "Start live activity",
    stop: "Stop live activity",
    started: "The score is on your lock screen",
    stopped: "Removed from your lock screen",
    permission_denied: "Live activities are off in your phone's settings.",
  },
};
