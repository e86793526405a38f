import type { Schemas } from "./api";

export type Author = Schemas["Author"];
export type ContentState = Schemas["ContentState"];
export type TargetType = Schemas["TargetType"];
export type ReportReason = Schemas["ReportReason"];
export type ReportRequest = Schemas["ReportRequest"];

/** A message, thread, listing or comment that a fan can report. */
export type ContentTarget = { type: Exclude<TargetType, "user">; id: string; author: Author };

/** The content whose menu is open, and the step that the menu shows. */
export type ContentMenuRequest = {
  target: ContentTarget;
  step: "actions" | "report" | "reportUser" | "block";
};

export type ReviewQueueName = "reported" | "held";
export type ReviewItem = Schemas["ReviewItem"];
export type ReviewCounts = Schemas["ReviewCounts"];
export type ContextEntry = Schemas["ContextEntry"];
export type DecisionRequest = Schemas["DecisionRequest"];
export type Decision = DecisionRequest["decision"];
export type ActionKind = Schemas["ActionKind"];
export type ActionReceipt = Schemas["ActionReceipt"];
export type ModeratorAction = Schemas["ActionResponse"];
export type ModeratorActionPage = Schemas["Page_ActionResponse_"];
export type NewsPublication = Schemas["NewsPublication"];
export type NewsDraft = Omit<NewsPublication, "action_id">;
export type ThemeDayDraft = Schemas["ThemeDayDraft"];
