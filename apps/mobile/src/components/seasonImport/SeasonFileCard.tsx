import { useTranslation } from "react-i18next";

import { Card, ListRow, Text } from "@/components/ui";

interface SeasonFileCardProps {
  fileName: string;
  subtitle?: string;
  onChange: () => void;
}

export function SeasonFileCard({ fileName, subtitle, onChange }: SeasonFileCardProps) {
  const { t } = useTranslation("forms");
  return (
    <Card onPress={onChange}>
      <ListRow
        icon="document-text-outline"
        tone="tournament"
        title={fileName}
        subtitle={subtitle}
        trailing={
          <Text variant="bodyStrong" color="accentText">
            {t("change")}
          </Text>
        }
      />
    </Card>
  );
}
