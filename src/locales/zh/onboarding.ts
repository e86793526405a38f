import type { onboarding as en } from "@/locales/en/onboarding";
import type { Translation } from "@/locales/translation";

export const onboarding: Translation<typeof en> = {
  step: "第 {{number}} 步，共 {{total}} 步",
  team: {
    title: "你支持哪一隊？",
    message: "比賽通知和進場勝率都以這一隊為準。",
    footnote: "非官方球迷 App，與聯盟及各球團無關",
  },
  notifications: {
    title: "每一分都不錯過",
    message: "得分、逆轉和重大消息，第一時間通知你。",
    footnote: "登入後才會收到通知，可以到「帳號」分項開關。",
    signInPrompt: "還差一步：登入後就會收到通知。",
    allow: "開啟通知",
  },
  examples: {
    label: "通知範例",
    gameEnd: { title: "{{team}}獲勝！", body: "終場 {{opponent}} 3 : 5 {{team}}" },
    leadChange: { title: "{{team}}逆轉超前！", body: "7局下，二壘安打送回 2 分" },
    gameStart: { title: "比賽開始！", body: "{{opponent}} vs {{team}}" },
  },
};
