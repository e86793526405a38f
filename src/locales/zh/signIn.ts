import type { signIn as en } from "@/locales/en/signIn";
import type { Translation } from "@/locales/translation";

export const signIn: Translation<typeof en> = {
  offline: "目前離線，連上網路後就能登入。",
  retryInMinutes_other: "嘗試次數太多了，請 {{count}} 分鐘後再試。",
  retryInHours: "嘗試次數太多了，請 {{hours}} 小時後再試。",
  email: {
    title: "登入看台日和",
    message: "用信箱收驗證碼就能登入，免密碼、免註冊。",
    label: "電子信箱",
    placeholder: "you@example.com",
    invalid: "請輸入完整的信箱，例如 you@example.com。",
    submit: "寄送驗證碼",
    agreement: "繼續即表示你同意<terms>使用條款</terms>與<privacy>隱私權政策</privacy>。",
  },
  benefits: {
    backup: "備份進場日記，換手機也不會不見",
    alerts: "支持球隊一得分就通知你",
    checkIn: "到球場打卡，解鎖成就",
    community: "邊看比賽邊和球迷聊天",
  },
  code: {
    title: "請查看信箱",
    message: "驗證碼已寄到 <email/>\n請在 10 分鐘內輸入。",
    label: "6 位數驗證碼",
    incomplete: "請輸入完整的 6 位數。",
    incorrect_other: "驗證碼不正確，還可以再試 {{count}} 次。",
    resend: "重新寄送驗證碼",
    resendIn: "{{time}} 後可重新寄送",
    resent: "已寄出新的驗證碼",
    spamHint: "還沒收到嗎？看看垃圾郵件匣。",
    guestEntries_other: "這支手機上的 {{count}} 篇日記會備份到你的帳號。",
  },
  welcomeBack: "歡迎回來，{{name}}",
};
