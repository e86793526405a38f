import type { errors as en } from "@/locales/en/errors";
import type { Translation } from "@/locales/translation";

export const errors: Translation<typeof en> = {
  unknown: "發生錯誤，請再試一次。",
  network_error: "連不上看台日和，請檢查網路後再試一次。",
  invalid_request: "輸入的內容有誤，請檢查後再試一次。",
  not_found: "找不到這個內容，可能已經被移除了。",
  payload_too_large: "內容太大，無法送出。",
  rate_limited: "操作太頻繁了，請稍後再試。",
  internal_error: "我們這邊出了點問題，請再試一次。",
  service_unavailable: "服務暫時無法使用，請稍後再試。",

  invalid_token: "登入已過期，請重新登入。",
  sign_in_required: "登入後才能使用這個功能。",
  pro_required: "這是 Pro 專屬功能。",
  moderator_required: "只有管理員可以使用這個功能。",
  suspended: "你的帳號停權中，暫時只能瀏覽。",

  email_rejected: "這個信箱收不到信，請檢查有沒有打錯。",
  mail_unavailable: "目前無法寄信，請過幾分鐘再試。",
  code_incorrect: "驗證碼不正確。",
  code_expired: "驗證碼已失效，請重新寄送。",
  code_attempts_exhausted: "這組驗證碼錯太多次了，請重新寄送。",
  session_expired: "登入已過期，請重新登入。",
  account_deleted: "這個帳號已經刪除。",
  display_name_rejected: "這個暱稱違反社群守則，請換一個。",

  no_home_game: "這支球隊在 {{date}} 沒有主場比賽。",

  invalid_image: "無法讀取這張照片，請換一張試試。",
  image_too_large: "照片超過 5,000 萬畫素，請選小一點的照片。",
  photo_not_found: "有照片已經失效，請重新加入。",
  storage_unavailable: "目前無法上傳照片，請稍後再試。",

  invalid_purchase_proof: "無法驗證這筆購買。如果已經扣款，請與我們聯絡。",
  purchase_bound_to_other_account: "這筆訂閱屬於另一個看台日和帳號，請登入該帳號使用 Pro。",

  rules_not_accepted: "發言前請先同意社群守則。",
  swap_rule_violation: "交換區禁止門票與買賣",
  listing_closed: "這件物品已經交換，無法再留言。",
  content_hidden: "這則內容已被隱藏，無法編輯。",
  review_outdated: "這則內容有變動，或已經處理過了。",
  undo_unavailable: "之後已有其他變動，無法復原。",

  room_not_open: "聊天室在開賽前 2 小時開放。",
  room_closed: "聊天室已關閉，仍然可以回顧訊息。",
  daily_limit_reached: "今天的免費訊息用完了，午夜 12 點重置。",
  thread_limit_reached: "每場比賽最多可以開 {{limit}} 個話題。",

  live_activity_unavailable: "即時動態從開賽前 3 小時開放，到比賽結束為止。",
  live_activity_limit_reached: "最多同時追蹤 {{limit}} 場比賽，請先關閉其中一場。",
  check_in_not_open: "開賽前 2 小時起就能打卡。",
  check_in_closed: "比賽結束超過 1 小時，已經不能打卡了。",
  check_in_unavailable: "這座球場目前無法打卡。",
  already_checked_in: "這場已經打過卡了",
  too_far_from_venue: "要在球場 500 公尺內才能打卡。",
  position_inaccurate: "目前的定位誤差太大，無法確認你在球場。",
};
