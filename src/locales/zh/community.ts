import type { community as en } from "@/locales/en/community";
import type { Translation } from "@/locales/translation";

export const community: Translation<typeof en> = {
  moderator: "管理員",
  send: "送出",
  deletedAccount: "已刪除的帳號",
  suspendedUntil: "你的帳號停權至 {{date}} {{time}}，這段期間只能瀏覽。",
  state: {
    held: "審核中，只有你看得到",
    hidden: "已被隱藏，只有你看得到",
  },
  form: {
    offline: "目前離線。內容會留在這裡，連上網路後再送出。",
    discardTitle: "要捨棄這次修改嗎？",
    discardMessage: "輸入的內容不會儲存。",
  },
  menu: {
    report: "檢舉",
    reportUser: "檢舉使用者",
    block: "封鎖",
    unavailableWhileSuspended: "停權期間無法使用",
    signInTitle: "登入後才能檢舉或封鎖",
    signInMessage: "檢舉與封鎖會記錄在你的帳號。",
  },
  report: {
    title: {
      message: "為什麼要檢舉這則訊息？",
      thread: "為什麼要檢舉這個話題？",
      listing: "為什麼要檢舉這則刊登？",
      comment: "為什麼要檢舉這則留言？",
      user: "為什麼要檢舉這位使用者？",
    },
    submit: "送出檢舉",
    privacy: "對方不會知道是誰檢舉的。",
    done: "已收到檢舉，管理員會盡快處理。",
  },
  reasons: {
    abuse: "人身攻擊或威脅",
    hate: "仇恨或歧視言論",
    sexual: "色情或性騷擾",
    gambling_or_scam: "賭博或詐騙",
    tickets_or_sales: "買賣或門票交易",
    spam: "洗版或廣告",
    other: "其他",
  },
  block: {
    title: "要封鎖 {{name}} 嗎？",
    message:
      "你將看不到對方的訊息、話題、刊登與留言。對方不會收到通知，你可以隨時到「帳號」解除封鎖。",
    done: "已封鎖 {{name}}",
  },
  blockedUsers: {
    title: "封鎖名單",
    hint: "你不會看到這些人發的任何內容，對方也不會收到通知。",
    unblock: "解除封鎖",
    unblockUser: "解除封鎖 {{name}}",
    unblocked: "已解除封鎖 {{name}}",
    emptyTitle: "沒有封鎖任何人",
    emptyMessage: "長按訊息或刊登，就能封鎖發文的人。",
  },
  rules: {
    title: "社群守則",
    respect: {
      title: "就球論球，不攻擊人",
      detail: "歡迎犀利的看法，但禁止辱罵、威脅、歧視與騷擾。",
    },
    noScams: {
      title: "禁止賭博、詐騙與洗版",
      detail: "不報明牌、不拉人進群組、不打廣告。",
    },
    barter: {
      title: "交換區只限以物易物",
      detail: "周邊換周邊，禁止門票與任何買賣。",
    },
    enforcement: {
      title: "一起守護看台氣氛",
      detail: "長按內容就能檢舉或封鎖。違規內容會被隱藏，情節嚴重者停權 7 天。",
    },
    accept: "同意並繼續",
    terms: "閱讀使用條款",
  },
};
