export const news = {
  title: "League news",
  categories: { champion: "Championship", playoffs: "Playoffs", trade: "Trade", injury: "Injury" },
  openGame: "See the game",
  missingItem: "That story is no longer available.",
  empty: {
    title: "No news yet",
    message: "Championships, playoff spots, trades and injuries will appear here.",
    action: "Back to the games",
  },
};
