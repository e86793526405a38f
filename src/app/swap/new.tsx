import { router } from "expo-router";
import { ListingForm } from "@/components/swap/ListingForm";

export default function NewListingScreen() {
  return <ListingForm onSaved={(listing) => router.replace(`/swap/${listing.id}`)} />;
}
