import { UserIcon } from "@solar-icons/react-native/bold/user";
import { IconCircle } from "@/components/ui/IconCircle";
import { TeamBadge } from "@/components/ui/TeamBadge";
import type { Author } from "@/types/moderation";

type Props = { author: Author | null; size?: number };

/** The badge of the author's favorite team, or a neutral figure without one. */
export function AuthorAvatar({ author, size = 32 }: Props) {
  if (!author?.favorite_team_id) return <IconCircle icon={UserIcon} tone="neutral" size={size} />;
  return <TeamBadge teamId={author.favorite_team_id} size={size} />;
}
