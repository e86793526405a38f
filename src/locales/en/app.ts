export const app = {
  notFound: {
    title: "This page doesn't exist",
    message: "The link may be old or mistyped.",
    action: "See today's games",
  },
  crash: { title: "Something went wrong", message: "Your saved diary entries are safe." },
};
