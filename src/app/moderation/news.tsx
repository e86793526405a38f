export { NewsForm as default } from "@/components/moderator/NewsForm";
