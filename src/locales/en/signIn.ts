export const signIn = {
  offline: "You're offline. Connect to sign in.",
  retryInMinutes_one: "Too many tries. Try again in a minute.",
  retryInMinutes_other: "Too many tries. Try again in {{count}} minutes.",
  retryInHours: "Too many tries. Try again in {{hours}} hours.",
  email: {
    title: "Sign in to Homestand",
    message: "We'll email you a 6-digit code. No password, and no separate sign-up.",
    label: "Email",
    placeholder: "you@example.com",
    invalid: "Enter an email address like you@example.com.",
    submit: "Send code",
    agreement:
      "By continuing you agree to the <terms>Terms of Use</terms> and the <privacy>Privacy Policy</privacy>.",
  },
  benefits: {
    backup: "Back up your diary and keep it on a new phone",
    alerts: "Get alerts when your team scores",
    checkIn: "Check in at the ballpark to unlock achievements",
    community: "Chat with other fans during the game",
  },
  code: {
    title: "Check your email",
    message: "Enter the code we sent to <email/>. It works for 10 minutes.",
    label: "6-digit code",
    incomplete: "Enter all 6 digits.",
    incorrect_one: "That code isn't right. 1 try left.",
    incorrect_other: "That code isn't right. {{count}} tries left.",
    resend: "Send a new code",
    resendIn: "Send a new code in {{time}}",
    resent: "New code sent",
    spamHint: "Nothing yet? Check your spam folder.",
    guestEntries_one: "The diary entry on this phone will be backed up to your account.",
    guestEntries_other:
      "The {{count}} diary entries on this phone will be backed up to your account.",
  },
  welcomeBack: "Welcome back, {{name}}",
};
