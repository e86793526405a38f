export const ads = {
  label: "Ad",
  description: "Ad: {{headline}}. {{detail}}",
  options: "Ad options",
  menuTitle: "Ad from {{advertiser}}",
  remove: "Remove ads with Pro",
  report: "Report this ad",
  reportHint: "Email {{contactEmail}}",
  reportSubject: "Ad report: {{adName}}",
  promotion: {
    headline: "See where every pitch lands",
    trial: "Try yearly Pro free for {{dayCount}} days",
    upgrade: "Get Homestand Pro",
  },
};
