import type { pitchData as en } from "@/locales/en/pitchData";
import type { Translation } from "@/locales/translation";

export const pitchData: Translation<typeof en> = {
  tab: "球路",
  matchup: "{{pitcher}} 對 {{batter}}",
  atBatPosition: "{{halfInning}} · 第 {{atBatNumber}} 打席",
  chooseAtBat: "選擇打席",
  previousAtBat: "上一個打席",
  nextAtBat: "下一個打席",
  catcherView: "捕手視角",
  pitchNumber: "第 {{pitchNumber}} 球",
  markerLabel: "第 {{pitchNumber}} 球的進壘點",
  notTracked: "未測得",
  types: { fastball: "速球", breaking_ball: "變化球" },
  legend: { strike: "好球", ball: "壞球", inPlay: "擊出", clamped: "超出圖表" },
  locked: {
    title: "這場的每一球都看得到",
    message: "每個打席的進壘點、球速與轉速。",
    unlock: "升級 Pro 解鎖",
    example: "示意圖",
  },
  empty: {
    notStarted: { title: "比賽還沒開打", message: "聯盟有追蹤的場次，開賽後就會顯示球路數據。" },
    notReceived: {
      title: "目前沒有球路數據",
      message: "聯盟不是每場都有追蹤，逐球紀錄請看「實況」。",
    },
    untracked: {
      title: "這場比賽沒有球路數據",
      message: "聯盟不是每場都有追蹤。如果賽後補上，就會顯示在這裡。",
    },
    cancelled: { title: "沒有球路數據", message: "這場比賽已經取消。" },
  },
};
