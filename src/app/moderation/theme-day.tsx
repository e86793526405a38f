export { ThemeDayForm as default } from "@/components/moderator/ThemeDayForm";
