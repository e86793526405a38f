import type { photos as en } from "@/locales/en/photos";
import type { Translation } from "@/locales/translation";

export const photos: Translation<typeof en> = {
  add: "新增照片",
  position: "第 {{number}} 張照片，共 {{total}} 張",
  remove: "移除：{{label}}",
  sources: { camera: "拍照", library: "從相簿選取" },
  pickFailed: "無法開啟這張照片，請再試一次或換一張。",
  cameraDenied: {
    title: "相機權限未開啟",
    message: "請到手機設定允許看台日和使用相機，或直接選一張拍好的照片。",
  },
};
