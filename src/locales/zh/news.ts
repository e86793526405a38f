import type { news as en } from "@/locales/en/news";
import type { Translation } from "@/locales/translation";

export const news: Translation<typeof en> = {
  title: "聯盟消息",
  categories: { champion: "封王", playoffs: "季後賽", trade: "球員交易", injury: "傷兵消息" },
  openGame: "看這場比賽",
  missingItem: "這則消息已經下架。",
  empty: {
    title: "還沒有消息",
    message: "封王、季後賽、交易和傷兵消息都會出現在這裡。",
    action: "回去看比賽",
  },
};
