import type { Schemas } from "./api";
import type { PhotoReference } from "./photos";

export type Listing = Schemas["ListingResponse"];
export type ListingPage = Schemas["Page_ListingResponse_"];
export type ListingDraft = Schemas["ListingDraft"];
type ListingFilter = Schemas["ListingFilter"];
export type ListingStatusUpdate = Schemas["ListingStatusUpdate"];
export type ListingComment = Schemas["CommentResponse"];
export type CommentPage = Schemas["Page_CommentResponse_"];
export type NewComment = Schemas["NewComment"];

export type ListingSearch = { query: string; filter: ListingFilter | null };

/** A photo with a `uri` was just picked, and is uploaded when the form is saved. */
export type ListingFormValues = Omit<ListingDraft, "photo_keys"> & { photos: PhotoReference[] };
