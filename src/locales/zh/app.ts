import type { app as en } from "@/locales/en/app";
import type { Translation } from "@/locales/translation";

export const app: Translation<typeof en> = {
  notFound: {
    title: "找不到這個頁面",
    message: "連結可能已經失效，或是網址有誤。",
    action: "看今日賽事",
  },
  crash: { title: "App 出了點問題", message: "已儲存的日記都還在，請放心。" },
};
