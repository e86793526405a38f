import { Card, type CardProps } from "./Card";
import { TeamGradient, type TeamGradientProps } from "./TeamGradient";

export function GradientCard({
  teamId,
  homeTeamId,
  children,
  ...props
}: CardProps & TeamGradientProps) {
  return (
    <Card {...props}>
      <TeamGradient teamId={teamId} homeTeamId={homeTeamId} />
      {children}
    </Card>
  );
}
