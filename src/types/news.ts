import type { Schemas } from "./api";

export type NewsCategory = Schemas["NewsCategory"];
export type NewsItem = Schemas["NewsItemResponse"];
export type NewsPage = Schemas["Page_NewsItemResponse_"];
