import type { alerts as en } from "@/locales/en/alerts";
import type { Translation } from "@/locales/translation";

export const alerts: Translation<typeof en> = {
  title: "通知",
  enabledCount: "{{count}} 項開啟",
  off: "未開啟",
  offline: "目前離線，連上網路後才能更改通知設定。",
  saveFailed: "設定沒有儲存。{{reason}}",
  team: { title: "支持球隊", change: "更換", none: "選擇球隊，接收比賽通知" },
  groups: { games: "比賽", news: "重大消息", live_score: "即時比分" },
  categories: {
    team_score: "支持球隊得分",
    opponent_score: "對手得分",
    lead_change: "逆轉超前",
    game_start: "比賽開始",
    game_end: "比賽結束",
    champion: "封王",
    playoffs: "季後賽",
    trades: "球員交易",
    injuries: "傷兵消息",
  },
  guest: {
    title: "每一分都不錯過",
    message: "登入後，支持球隊的戰況和聯盟重大消息都會第一時間通知你。",
    liveActivityHint: "免登入也能用「即時動態」在鎖定畫面看比分。",
  },
  permission: {
    title: "尚未開啟通知",
    undetermined: "允許通知後，這支手機才收得到以下消息。",
    denied: "請到手機的設定開啟「看台日和」的通知，才收得到以下消息。",
    allow: "允許通知",
  },
  liveActivity: {
    start: "即時動態",
    stop: "關閉動態",
    started: "比分已顯示在鎖定畫面",
    stopped: "已從鎖定畫面移除",
    permission_denied: "請先到手機的設定開啟即時動態。",
  },
};
