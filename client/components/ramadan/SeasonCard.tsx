import type { ReactElement, ReactNode } from "react";
import { Card } from "../Card";
import { Picture } from "../pictures/Picture";
import { TitledRow } from "../TitledRow";

interface SeasonCardProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function SeasonCard({ children, ...text }: SeasonCardProps): ReactElement {
  return (
    <Card fill="primaryTint">
      <TitledRow {...text} leading={<Picture name="crescent" size={40} />} />
      {children}
    </Card>
  );
}
