import type { ads as en } from "@/locales/en/ads";
import type { Translation } from "@/locales/translation";

export const ads: Translation<typeof en> = {
  label: "廣告",
  description: "廣告：{{headline}}。{{detail}}",
  options: "廣告選項",
  menuTitle: "來自{{advertiser}}的廣告",
  remove: "升級 Pro 移除廣告",
  report: "檢舉這則廣告",
  reportHint: "寄信到 {{contactEmail}}",
  reportSubject: "檢舉廣告：{{adName}}",
  promotion: {
    headline: "每一球的進壘點都看得到",
    trial: "Pro 年繳免費試用 {{dayCount}} 天",
    upgrade: "升級看台日和 Pro",
  },
};
