import type { checkIns as en } from "@/locales/en/checkIns";
import type { Translation } from "@/locales/translation";

export const checkIns: Translation<typeof en> = {
  action: "打卡",
  prompt: "人在{{venue}}嗎？",
  hint: "這會是本季第 {{number}} 次打卡",
  guestHint: "登入後打卡，解鎖成就",
  offlineHint: "連上網路後才能打卡",
  selectGame: "你在哪座球場？",
  matchup: "{{away}} vs {{home}} · {{time}}",
  meters: "{{value}} 公尺",
  kilometers: "{{value}} 公里",
  success: {
    title: "打卡成功",
    unlocked: "打卡成功，解鎖「{{name}}」",
    unlockedSeveral: "打卡成功，解鎖 {{total}} 項成就",
    detail: "{{venue}} · 本季第 {{number}} 次打卡",
    writeEntry: "寫今天的日記",
    openEntry: "看今天的日記",
  },
  refusal: {
    failed: "打卡沒有成功",
    tooFar: "你離{{venue}}還有 {{distance}}",
    opensAt: "{{time}} 開放打卡",
    inaccurate: "請開啟精確位置",
    permission_denied: {
      title: "打卡需要定位權限",
      message: "看台日和只在你打卡時讀取一次位置，用來確認你人在球場。",
    },
    position_unavailable: {
      title: "抓不到你的位置",
      message: "請確認定位服務已開啟，或走到空曠一點的地方再試一次。",
    },
  },
};
