import type { chat as en } from "@/locales/en/chat";
import type { Translation } from "@/locales/translation";

export const chat: Translation<typeof en> = {
  lounge: "大廳",
  gameRooms: "比賽聊天室",
  openChat: "聊天室",
  opensAt: "{{time}} 開聊",
  deleted: "已刪除",
  composer: {
    label: "留言",
    placeholder: "說點什麼…",
    remaining_other: "今天還可以發 {{count}} 則",
    getPro: "升級 Pro",
    guest: "登入後就能一起聊",
    upcoming: "聊天室 {{time}} 開放",
    offline: "目前離線，恢復連線後就能繼續聊。",
    connecting: "連線中…",
  },
  outgoing: { sending: "傳送中…", failed: "未送出" },
  timeline: {
    label: "聊天內容",
    older: "更早的留言",
    olderFailed: "無法載入更早的留言，點此重試",
    latest: "回到最新",
    unseen_other: "{{count}} 則新留言",
  },
  empty: {
    open: { title: "還沒有人留言", message: "來搶頭香吧！" },
    upcoming: { title: "還沒開放進場", message: "聊天室在開賽前 2 小時開放。" },
    closed: { title: "這場很安靜", message: "聊天室關閉前沒有人留言。" },
  },
  rooms: {
    open: "開放中",
    upcoming: "即將開放",
    closesAt: "{{time}} 關閉",
    viewGame: "比賽詳情",
    emptyTitle: "近期沒有比賽",
    emptyMessage: "每場比賽都有專屬聊天室。下一場開打前，大廳隨時都能聊。",
    openLounge: "去大廳聊聊",
  },
  threads: {
    gameRoom: "全場聊天",
    add: "話題",
    start: "開新話題",
    title: "話題名稱",
    placeholder: "今天該派誰關門？",
    hint: "話題會和這場比賽的聊天室一起關閉。",
    create: "建立話題",
    startedBy: "由 {{name}} 發起",
    reportOrBlock: "檢舉或封鎖",
  },
};
