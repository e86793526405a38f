import type { schedule as en } from "@/locales/en/schedule";
import type { Translation } from "@/locales/translation";

export const schedule: Translation<typeof en> = {
  previousMonth: "上個月",
  nextMonth: "下個月",
  inDiary: "已寫日記",
  noGames: "沒有比賽",
  nextGame: "下一場比賽",
  lastGame: "最後一場比賽",
  newDate: "前往補賽日",
  filters: {
    allVenues: "所有球場",
    themeDays: "主題日",
  },
  weekdays: { sun: "日", mon: "一", tue: "二", wed: "三", thu: "四", fri: "五", sat: "六" },
  states: {
    win: "勝",
    loss: "敗",
    tie: "和",
    live: "LIVE",
    home: "主",
    away: "客",
    postponed: "延賽",
    suspended: "保留",
    cancelled: "取消",
  },
  noMatches: {
    title: "找不到比賽",
    message: "{{season}} 球季沒有同時符合這些條件的比賽。",
    action: "清除篩選",
  },
  unpublished: {
    title: "賽程還沒公布",
    message: "聯盟一公布，就會出現在這裡。",
    action: "再查一次",
  },
};
