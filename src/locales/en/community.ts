export const community = {
  moderator: "Moderator",
  send: "Send",
  deletedAccount: "Deleted account",
  suspendedUntil: "Your account is suspended until {{date}} at {{time}}. You can still read.",
  state: {
    held: "Under review. Only you can see this.",
    hidden: "Hidden from other fans. Only you can see this.",
  },
  form: {
    offline: "You're offline. What you typed stays here until you can send it.",
    discardTitle: "Discard your changes?",
    discardMessage: "What you entered won't be saved.",
  },
  menu: {
    report: "Report",
    reportUser: "Report user",
    block: "Block",
    unavailableWhileSuspended: "Not available while you're suspended",
    signInTitle: "Sign in to report or block",
    signInMessage: "Reports and blocks are saved to your account.",
  },
  report: {
    title: {
      message: "Why are you reporting this message?",
      thread: "Why are you reporting this topic?",
      listing: "Why are you reporting this listing?",
      comment: "Why are you reporting this comment?",
      user: "Why are you reporting this user?",
    },
    submit: "Send report",
    privacy: "They won't know who sent the report.",
    done: "Thanks. A moderator will take a look.",
  },
  reasons: {
    abuse: "Harassment or threats",
    hate: "Hate speech",
    sexual: "Sexual content",
    gambling_or_scam: "Gambling or a scam",
    tickets_or_sales: "Tickets or sales",
    spam: "Spam",
    other: "Something else",
  },
  block: {
    title: "Block {{name}}?",
    message:
      "You won't see their messages, topics, listings or comments. They won't be told, and you can unblock them in Account.",
    done: "Blocked {{name}}",
  },
  blockedUsers: {
    title: "Blocked users",
    hint: "You don't see anything that these fans post. They aren't told.",
    unblock: "Unblock",
    unblockUser: "Unblock {{name}}",
    unblocked: "Unblocked {{name}}",
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: "Press and hold a message or listing to block whoever posted it.",
  },
  rules: {
    title: "Community rules",
    respect: {
      title: "Criticize the play, not the person",
      detail: "Strong opinions are welcome. Abuse, threats, slurs and harassment are not.",
    },
    noScams: {
      title: "No gambling, scams or spam",
      detail: "No betting tips, get-rich groups or advertising.",
    },
    barter: {
      title: "Swap is for barter only",
      detail: "Trade merchandise for merchandise. No tickets, buying or selling.",
    },
    enforcement: {
      title: "Help keep the stands friendly",
      detail:
        "Press and hold a post to report or block. Breaking the rules gets a post hidden and can get you suspended for 7 days.",
    },
    accept: "Agree and continue",
    terms: "Read the Terms of Use",
  },
};
