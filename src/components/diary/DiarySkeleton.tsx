import { contentStyles } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/constants/theme";

export function DiarySkeleton() {
  return (
    <Skeleton style={contentStyles.container}>
      <SkeletonBlock height={150} radius={radii.card} />
      <SkeletonBlock width={140} height={20} />
      <SkeletonBlock height={104} radius={radii.card} />
      <SkeletonBlock height={104} radius={radii.card} />
    </Skeleton>
  );
}
