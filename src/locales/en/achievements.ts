export const achievements = {
  title: "Achievements",
  unlocked: "Unlocked",
  unlockedOn: "Unlocked on {{date}}",
  progress: "{{progress}} / {{target}}",
  emptyHint: "At the ballpark, tap Check in on Today to unlock your first achievement.",
  guestTitle: "Unlock achievements at the ballpark",
  guestMessage: "Sign in, then check in at games to collect all 18.",
  items: {
    check_ins_1: {
      title: "First pitch",
      rule: "Check in at your first game.",
    },
    check_ins_5: {
      title: "Hooked",
      rule: "Check in at 5 games.",
    },
    check_ins_10: {
      title: "Regular",
      rule: "Check in at 10 games.",
    },
    check_ins_30: {
      title: "Diehard",
      rule: "Check in at 30 games.",
    },
    check_ins_60: {
      title: "Second home",
      rule: "Check in at 60 games.",
    },
    venues_3: {
      title: "3 ballparks",
      rule: "Check in at 3 different ballparks.",
    },
    venues_5: {
      title: "5 ballparks",
      rule: "Check in at 5 different ballparks.",
    },
    all_home_venues: {
      title: "Island tour",
      rule: "Check in at all six home ballparks: Tianmu, Xinzhuang, Taoyuan, Taichung, Asia-Pacific and Chengcing Lake.",
    },
    east_coast: {
      title: "East coast",
      rule: "Check in at Hualien or Taitung.",
    },
    taipei_dome: {
      title: "Taipei Dome",
      rule: "Check in at the Taipei Dome.",
    },
    away_game: {
      title: "Road trip",
      rule: "Check in at one of your team's away games.",
    },
    theme_day: {
      title: "Theme day",
      rule: "Check in on a theme day.",
    },
    opening_day: {
      title: "Opening day",
      rule: "Check in on the season's first day.",
    },
    playoff_game: {
      title: "Playoffs",
      rule: "Check in at a playoff game.",
    },
    taiwan_series_game: {
      title: "Taiwan Series",
      rule: "Check in at a Taiwan Series game.",
    },
    extra_innings: {
      title: "Extra innings",
      rule: "Check in at a game that goes to extra innings. Unlocks at the final.",
    },
    walk_off_win: {
      title: "Walk-off",
      rule: "Check in at a game that your team wins with a walk-off.",
    },
    win_streak_3: {
      title: "Lucky charm",
      rule: "See your team win at three check-ins in a row. A tie doesn't end the streak.",
    },
  },
};
