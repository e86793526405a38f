import type { ApiErrorCode } from "@/services/apiError";

export const errors = {
  unknown: "Something went wrong. Try again.",
  network_error: "Can't reach Homestand. Check your connection and try again.",
  invalid_request: "Something you entered isn't valid. Check it and try again.",
  not_found: "We couldn't find that. It may have been removed.",
  payload_too_large: "That's too large to send.",
  rate_limited: "Too many tries. Wait a little and try again.",
  internal_error: "Something went wrong on our side. Try again.",
  service_unavailable: "Homestand is unavailable right now. Try again in a moment.",

  invalid_token: "Your sign-in has expired. Sign in again to continue.",
  sign_in_required: "Sign in to do this.",
  pro_required: "This needs Pro.",
  moderator_required: "Only moderators can do this.",
  suspended: "Your account is suspended, so you can only read for now.",

  email_rejected: "That address can't receive mail. Check it for typos.",
  mail_unavailable: "We can't send email right now. Try again in a few minutes.",
  code_incorrect: "That code isn't right.",
  code_expired: "That code has expired. Send a new one.",
  code_attempts_exhausted: "No tries left for this code. Send a new one.",
  session_expired: "Your sign-in has expired. Sign in again to continue.",
  account_deleted: "This account has been deleted.",
  display_name_rejected: "That name breaks the community rules. Try another.",

  no_home_game: "That team has no home game on {{date}}.",

  invalid_image: "That file isn't a photo we can read. Choose another one.",
  image_too_large: "That photo is over 50 megapixels. Choose a smaller one.",
  photo_not_found: "A photo is no longer available. Add it again.",
  storage_unavailable: "We can't store photos right now. Try again in a moment.",

  invalid_purchase_proof: "We couldn't verify that purchase. If you were charged, contact us.",
  purchase_bound_to_other_account:
    "This subscription belongs to another Homestand account. Sign in to that one to use Pro.",

  rules_not_accepted: "Accept the community rules before you post.",
  swap_rule_violation: "Tickets and sales aren't allowed in Swap",
  listing_closed: "This item has been traded, so comments are closed.",
  content_hidden: "This has been hidden, so it can't be edited.",
  review_outdated: "This item has changed or was already reviewed.",
  undo_unavailable: "This can't be undone, because it has changed since.",

  room_not_open: "This room opens 2 hours before first pitch.",
  room_closed: "This room has closed. You can still read it.",
  daily_limit_reached: "You've sent all of today's free messages. They reset at midnight.",
  thread_limit_reached: "You can start up to {{limit}} topics for one game.",

  live_activity_unavailable:
    "You can start a live activity from 3 hours before first pitch until the game ends.",
  live_activity_limit_reached: "You can follow {{limit}} games at a time. Stop one first.",
  check_in_not_open: "You can check in from 2 hours before first pitch.",
  check_in_closed: "Check-in closed an hour after the game ended.",
  check_in_unavailable: "Check-in isn't available at this ballpark.",
  already_checked_in: "Already checked in",
  too_far_from_venue: "You need to be within 500 m of the ballpark to check in.",
  position_inaccurate: "Your location isn't precise enough to tell if you're at the ballpark.",
} satisfies Record<ApiErrorCode | "unknown", string>;
