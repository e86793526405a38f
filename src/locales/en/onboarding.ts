export const onboarding = {
  step: "Step {{number}} of {{total}}",
  team: {
    title: "Who's your team?",
    message: "Your alerts and win rate follow this team.",
    footnote: "An unofficial fan app with no link to the league or its clubs",
  },
  notifications: {
    title: "Never miss a run",
    message: "Scores and big news, as they happen.",
    footnote: "Alerts start once you sign in. Choose which ones in Account.",
    signInPrompt: "Alerts need an account.",
    allow: "Turn on notifications",
  },
  examples: {
    label: "Example alerts",
    gameEnd: { title: "{{team}} win!", body: "Final: {{opponent}} 3–5 {{team}}" },
    leadChange: { title: "{{team}} take the lead!", body: "Two-run double in the 7th" },
    gameStart: { title: "Play ball!", body: "{{opponent}} at {{team}}" },
  },
};
