import { ChangeLabel } from "@/components/forms/ChangeLabel";
import { Card, ListRow } from "@/components/ui";

interface SeasonFileCardProps {
  fileName: string;
  subtitle?: string;
  onChange: () => void;
}

export function SeasonFileCard({ fileName, subtitle, onChange }: SeasonFileCardProps) {
  return (
    <Card onPress={onChange}>
      <ListRow
        icon="document-text-outline"
        tone="tournament"
        title={fileName}
        subtitle={subtitle}
        trailing={<ChangeLabel />}
      />
    </Card>
  );
}
