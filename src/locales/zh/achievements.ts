import type { achievements as en } from "@/locales/en/achievements";
import type { Translation } from "@/locales/translation";

export const achievements: Translation<typeof en> = {
  title: "成就",
  unlocked: "已解鎖",
  unlockedOn: "{{date}} 解鎖",
  progress: "{{progress}} / {{target}}",
  emptyHint: "到球場後在「今日」按下打卡，就能解鎖第一項成就。",
  guestTitle: "進場打卡，解鎖成就",
  guestMessage: "登入後就能在球場打卡，18 項成就等你來收集。",
  items: {
    check_ins_1: {
      title: "初次進場",
      rule: "第一次在球場打卡。",
    },
    check_ins_5: {
      title: "正式入坑",
      rule: "累積打卡 5 場比賽。",
    },
    check_ins_10: {
      title: "看台常客",
      rule: "累積打卡 10 場比賽。",
    },
    check_ins_30: {
      title: "死忠鐵粉",
      rule: "累積打卡 30 場比賽。",
    },
    check_ins_60: {
      title: "球場是我家",
      rule: "累積打卡 60 場比賽。",
    },
    venues_3: {
      title: "三座球場",
      rule: "在 3 座不同的球場打卡。",
    },
    venues_5: {
      title: "五座球場",
      rule: "在 5 座不同的球場打卡。",
    },
    all_home_venues: {
      title: "環島看球",
      rule: "在六隊主場都打過卡：天母、新莊、樂天桃園、洲際、亞太、澄清湖。",
    },
    east_coast: {
      title: "花東遠征",
      rule: "在花蓮或台東棒球場打卡。",
    },
    taipei_dome: {
      title: "前進大巨蛋",
      rule: "在臺北大巨蛋打卡。",
    },
    away_game: {
      title: "客場應援",
      rule: "在支持球隊的客場比賽打卡。",
    },
    theme_day: {
      title: "主題日",
      rule: "在主題日進場打卡。",
    },
    opening_day: {
      title: "開幕戰",
      rule: "在球季開幕當天打卡。",
    },
    playoff_game: {
      title: "季後挑戰賽",
      rule: "在季後挑戰賽進場打卡。",
    },
    taiwan_series_game: {
      title: "台灣大賽",
      rule: "在台灣大賽進場打卡。",
    },
    extra_innings: {
      title: "延長賽",
      rule: "打卡的比賽打進延長賽，比賽結束後解鎖。",
    },
    walk_off_win: {
      title: "再見勝利",
      rule: "進場打卡，見證支持球隊的再見勝。",
    },
    win_streak_3: {
      title: "球隊福星",
      rule: "連續 3 次打卡，支持球隊都贏球。和局不中斷連勝。",
    },
  },
};
