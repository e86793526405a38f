export const pitchData = {
  tab: "Pitch Data",
  matchup: "{{pitcher}} to {{batter}}",
  atBatPosition: "{{halfInning}} · At-bat {{atBatNumber}}",
  chooseAtBat: "Choose an at-bat",
  previousAtBat: "Previous at-bat",
  nextAtBat: "Next at-bat",
  catcherView: "Catcher's view",
  pitchNumber: "Pitch {{pitchNumber}}",
  markerLabel: "Location of pitch {{pitchNumber}}",
  notTracked: "Not tracked",
  types: { fastball: "Fastball", breaking_ball: "Breaking ball" },
  legend: { strike: "Strike", ball: "Ball", inPlay: "In play", clamped: "Off the chart" },
  locked: {
    title: "See every pitch",
    message: "Location, velocity and spin for this game.",
    unlock: "Unlock with Pro",
    example: "Example",
  },
  empty: {
    notStarted: {
      title: "No pitches yet",
      message: "Pitch data starts with the first pitch, if the league tracks this game.",
    },
    notReceived: {
      title: "No pitch tracking so far",
      message: "The league doesn't track every game. The Live tab still has every pitch.",
    },
    untracked: {
      title: "No pitch tracking for this game",
      message: "The league doesn't track every game. Data that it adds later will show up here.",
    },
    cancelled: { title: "No pitch data", message: "This game won't be played." },
  },
};
